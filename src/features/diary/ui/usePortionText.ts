import { useTranslation } from 'react-i18next';
import { useLocalization } from '../../../shared/i18n/LocalizationProvider';
import type { PortionLabelKey } from '../../catalog/domain/foodCategory';
import type { EntryPortion } from '../domain/foodEntry';

export function usePortionText() {
  const { t, i18n } = useTranslation('portions');
  const { formatGrams, joinDetails } = useLocalization();

  /** "3 cookies", or null for typed grams and for a preset that a later catalogue has dropped. */
  function formatPresetCount({ portionLabelKey, portionCount }: EntryPortion): string | null {
    if (portionLabelKey === null || !i18n.exists(`portions:${portionLabelKey}.label`)) return null;
    return t(`${portionLabelKey as PortionLabelKey}.count`, { count: portionCount });
  }

  return {
    /** "3 cookies" or "48 g". */
    formatShortPortion: (portion: EntryPortion) =>
      formatPresetCount(portion) ?? formatGrams(portion.portionGrams),
    /** "3 cookies · 48 g" or "48 g". */
    formatFullPortion: (portion: EntryPortion) =>
      joinDetails([formatPresetCount(portion), formatGrams(portion.portionGrams)]),
  };
}
