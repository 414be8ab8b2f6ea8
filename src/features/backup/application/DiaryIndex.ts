import { toMonthKey, type MonthKey } from '../../../shared/date/localDate';
import type { DiaryRepository } from '../../diary/application/DiaryRepository';
import type { DiaryMonth } from '../../diary/domain/diaryMonth';
import { listPhotoPaths } from '../../diary/domain/foodEntry';

/** The month of each stored record, so that a restore merges by id across months without holding the records. */
export class DiaryIndex {
  readonly referencedPaths = new Set<string>();
  private readonly monthKeysById = new Map<string, MonthKey>();

  constructor(private readonly repository: DiaryRepository) {}

  /** Rejects if any month is unreadable. */
  async addStoredMonths(): Promise<void> {
    for (const monthKey of await this.repository.listMonthKeys()) {
      this.addRecords(await this.repository.readMonth(monthKey));
    }
  }

  addRecords({ entries, cravings }: DiaryMonth): void {
    for (const { id, localDate } of [...entries, ...cravings]) {
      this.monthKeysById.set(id, toMonthKey(localDate));
    }
    for (const path of entries.flatMap(listPhotoPaths)) this.referencedPaths.add(path);
  }

  /** The stored records, by id, of every month that holds one of the ids in `month`. */
  async readStoredRecords({ entries, cravings }: DiaryMonth) {
    const monthKeys = new Set(
      [...entries, ...cravings].flatMap(({ id }) => this.monthKeysById.get(id) ?? []),
    );
    const months: DiaryMonth[] = [];
    for (const monthKey of monthKeys) months.push(await this.repository.readMonth(monthKey));
    return {
      storedEntries: mapById(months.flatMap((month) => month.entries)),
      storedCravings: mapById(months.flatMap((month) => month.cravings)),
    };
  }
}

function mapById<Item extends { id: string }>(records: readonly Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}
