import type { KeyValueStorage } from '../src/shared/storage/KeyValueStorage';
import type { FaultInjector } from './FaultInjector';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

function isTooLargeToRead(value: string): boolean {
  return (
    value.length * 3 > ANDROID_READ_LIMIT_BYTES &&
    new TextEncoder().encode(value).length > ANDROID_READ_LIMIT_BYTES
  );
}

/** Like AsyncStorage on Android, it accepts a value above 2 MB and then cannot read it. */
export class FakeKeyValueStorage implements KeyValueStorage {
  constructor(
    private readonly faults: FaultInjector,
    readonly values = new Map<string, string>(),
  ) {}

  async getItem(key: string): Promise<string | null> {
    await this.faults.onCall({ operation: 'getItem', target: key });
    const value = this.values.get(key) ?? null;
    if (value !== null && isTooLargeToRead(value)) throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.faults.onCall({ operation: 'setItem', target: key });
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    await this.faults.onCall({ operation: 'removeItem', target: key });
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    await this.faults.onCall({ operation: 'getAllKeys', target: '' });
    return [...this.values.keys()];
  }
}
