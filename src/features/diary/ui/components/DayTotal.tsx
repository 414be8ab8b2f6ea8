import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { selectAreNumbersHidden } from '../../../preferences/application/preferencesSlice';
import { sumSugarGrams } from '../../domain/estimateSugarGrams';
import type { FoodEntry } from '../../domain/foodEntry';
import { SugarHeading } from './SugarHeading';

/** The head of a day's list: its total, or only a count when there is no total to show. */
export function DayTotal({ title, entries }: { title: string; entries: readonly FoodEntry[] }) {
  const { t } = useTranslation('diary');
  const areNumbersHidden = useAppSelector(selectAreNumbersHidden);

  if (entries.length === 0) return <SugarHeading title={t('day.noEntries')} sugarGrams={null} />;
  if (areNumbersHidden) {
    return <SugarHeading title={t('day.entryCount', { count: entries.length })} sugarGrams={null} />;
  }
  return <SugarHeading title={title} sugarGrams={sumSugarGrams(entries)} />;
}
