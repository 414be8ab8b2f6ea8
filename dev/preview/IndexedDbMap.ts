import { clear, createStore, del, entries, set, type UseStore } from 'idb-keyval';

/** A map that mirrors its changes to IndexedDB, so that the preview's diary survives a page reload. */
export class IndexedDbMap extends Map<string, string> {
  private readonly store: UseStore;

  constructor(name: string) {
    super();
    this.store = createStore(name, name);
  }

  async load(): Promise<this> {
    for (const [key, value] of await entries<string, string>(this.store)) super.set(key, value);
    return this;
  }

  override set(key: string, value: string): this {
    void set(key, value, this.store);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    void del(key, this.store);
    return super.delete(key);
  }

  override clear(): void {
    void clear(this.store);
    super.clear();
  }
}
