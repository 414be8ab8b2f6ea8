import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from './KeyValueStorage';

const RETRY_DELAY_MS = 5000;

/** Writes the latest value of each key, in order, and keeps retrying after a failure. */
export class RetryingWriter {
  private readonly unwrittenValues = new Map<string, string>();
  private readonly writeQueue = new Mutex();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onFailureChange: (hasFailed: boolean) => void,
  ) {}

  write(key: string, value: string): void {
    this.unwrittenValues.set(key, value);
    this.flushInBackground();
  }

  /** Resolves when every value is stored. Rejects with the storage error otherwise. */
  flush(): Promise<void> {
    return this.writeQueue.runExclusive(async () => {
      clearTimeout(this.retryTimer);
      if (this.isStopped) return;
      try {
        await this.writeValues();
        this.onFailureChange(false);
      } catch (error) {
        this.retryTimer = setTimeout(() => this.flushInBackground(), RETRY_DELAY_MS);
        this.onFailureChange(true);
        throw error;
      }
    });
  }

  /** Resolves when no write is running and none will follow. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.flush();
  }

  private flushInBackground(): void {
    // flush reports the failure through onFailureChange and schedules the retry.
    this.flush().catch(() => undefined);
  }

  private async writeValues(): Promise<void> {
    for (const [key, value] of this.unwrittenValues) {
      await this.storage.setItem(key, value);
      if (this.unwrittenValues.get(key) === value) this.unwrittenValues.delete(key);
    }
  }
}
