import type { MonthKey } from '../../../shared/date/localDate';
import type { KeyValueStorage } from '../../../shared/storage/KeyValueStorage';
import { decodeValue, encodeValue } from '../../../shared/storage/storedFormat';
import { diaryMonthSchema, EMPTY_MONTH, type DiaryMonth } from '../domain/diaryMonth';

const KEY_PREFIX = 'diary:month:';
const monthFormat = { schema: diaryMonthSchema };

/** Stores each month's entries and cravings under one key. */
export class MonthStorage {
  /** A save reads its month twice, and validation is most of a read's cost. Equal text needs none. */
  private lastValue: { text: string; month: DiaryMonth } | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  /** The months that hold records, oldest first. */
  async listMonthKeys(): Promise<MonthKey[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length))
      .sort();
  }

  async readMonth(monthKey: MonthKey): Promise<DiaryMonth> {
    const text = await this.storage.getItem(KEY_PREFIX + monthKey);
    if (text === null) return EMPTY_MONTH;
    if (text !== this.lastValue?.text) this.lastValue = { text, month: decodeValue(monthFormat, text) };
    return this.lastValue.month;
  }

  async writeMonth(monthKey: MonthKey, month: DiaryMonth): Promise<void> {
    if (month.entries.length + month.cravings.length === 0) {
      return this.storage.removeItem(KEY_PREFIX + monthKey);
    }
    const text = encodeValue(monthFormat, month);
    await this.storage.setItem(KEY_PREFIX + monthKey, text);
    this.lastValue = { text, month };
  }
}
