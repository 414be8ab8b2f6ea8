import { useTranslation } from 'react-i18next';
import type { Craving } from '../../diary/domain/craving';
import { compareNewestFirst } from '../../diary/domain/diaryDay';
import type { FoodEntry } from '../../diary/domain/foodEntry';
import { useEntryFood } from '../../diary/ui/useEntryFood';
import type { CsvTable } from '../application/shareCsv';
import { escapeNumericText } from '../domain/csv';

function sortOldestFirst<Item extends FoodEntry | Craving>(records: readonly Item[]): Item[] {
  return [...records].sort((first, second) => {
    if (first.localDate === second.localDate) return compareNewestFirst(second, first);
    return first.localDate < second.localDate ? -1 : 1;
  });
}

/** The columns in the user's language. Coordinates are left out; sugar stays even when the app hides numbers. */
export function useCsvTables(): Record<CsvTable['name'], CsvTable> {
  const { t } = useTranslation(['backup', 'diary']);
  const getEntryFood = useEntryFood();
  const dateHeader = [t('csv.date'), t('csv.time')];
  return {
    entries: {
      name: 'entries',
      header: [
        ...dateHeader,
        t('csv.food'),
        t('csv.portionGrams'),
        t('csv.amountEaten'),
        t('csv.sugarContent'),
        t('csv.sugarGrams'),
        t('csv.note'),
      ],
      listRows: ({ entries }) =>
        sortOldestFirst(entries).map((entry) => [
          entry.localDate,
          entry.localTime,
          escapeNumericText(getEntryFood(entry).name),
          entry.portionGrams,
          entry.amountEatenPct,
          entry.sugarPer100g,
          entry.sugarGrams,
          entry.note && escapeNumericText(entry.note),
        ]),
    },
    cravings: {
      name: 'cravings',
      header: [...dateHeader, t('csv.reason'), t('csv.intensity'), t('csv.outcome')],
      listRows: ({ cravings }) =>
        sortOldestFirst(cravings).map((craving) => [
          craving.localDate,
          craving.localTime,
          t(`diary:reasons.${craving.reasonId}`),
          craving.intensity,
          craving.outcome && t(`diary:outcomes.${craving.outcome}`),
        ]),
    },
  };
}
