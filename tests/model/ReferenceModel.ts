import type { Craving } from '../../src/features/diary/domain/craving';
import type { FoodEntry } from '../../src/features/diary/domain/foodEntry';

const DAY_MS = 24 * 60 * 60 * 1000;
const CRAVING_TIMEOUT_MS = 2 * 60 * 60 * 1000;
const FREE_SKILL_COUNT = 3;
/** For a 330 g can of cola. */
const SUGAR_GRAMS_BY_AMOUNT = { 25: 9, 50: 17, 75: 26, 100: 35 };

export type ModelEntry = Pick<FoodEntry, 'id' | 'localDate' | 'amountEatenPct' | 'note' | 'cravingId'> & {
  /** The content of the photo, the thumbnail and any cutout. */
  photos: string[];
};
type ModelCraving = Pick<Craving, 'id' | 'localDate' | 'reasonId' | 'intensity' | 'outcome' | 'state'> & {
  openedAtMs: number;
};

const dateFormatsByZone = new Map<string, Intl.DateTimeFormat>();

/** What the diary must contain. It has no months, files or storage, and shares no logic with the app. */
export class ReferenceModel {
  timeZone = 'UTC';
  entries: ModelEntry[] = [];
  readonly cravings: ModelCraving[] = [];
  readonly checkInDates = new Set<string>();
  /** By position in the skill order. */
  readonly practiceCounts: number[] = [];

  getLocalDate(daysAgo = 0): string {
    const format =
      dateFormatsByZone.get(this.timeZone) ?? new Intl.DateTimeFormat('sv', { timeZone: this.timeZone });
    dateFormatsByZone.set(this.timeZone, format);
    return new Date(Date.parse(format.format(Date.now())) - daysAgo * DAY_MS).toISOString().slice(0, 10);
  }

  pickEntry(recordIndex: number): ModelEntry | undefined {
    return this.entries[recordIndex % this.entries.length];
  }

  findOpenCraving(): ModelCraving | undefined {
    return this.cravings.find((craving) => craving.state === 'open');
  }

  abandonExpiredCravings(): void {
    for (const craving of this.cravings) {
      if (craving.state === 'open' && Date.now() - craving.openedAtMs > CRAVING_TIMEOUT_MS) {
        craving.state = 'abandoned';
      }
    }
  }

  practiseSkill(skillIndex: number): void {
    if (skillIndex < FREE_SKILL_COUNT && skillIndex <= this.practiceCounts.length) {
      this.practiceCounts[skillIndex] = (this.practiceCounts[skillIndex] ?? 0) + 1;
    }
  }

  getStreak(): number {
    const firstDaysAgo = this.checkInDates.has(this.getLocalDate()) ? 0 : 1;
    let dayCount = 0;
    while (this.checkInDates.has(this.getLocalDate(firstDaysAgo + dayCount))) dayCount += 1;
    return dayCount;
  }

  getExpectedState() {
    return {
      entries: this.entries.map((entry) => ({
        ...entry,
        sugarGrams: SUGAR_GRAMS_BY_AMOUNT[entry.amountEatenPct],
      })),
      cravings: this.cravings.map(({ openedAtMs, ...craving }) => craving),
      checkInDates: [...this.checkInDates].sort(),
    };
  }
}
