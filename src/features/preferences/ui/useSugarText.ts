import { useAppSelector } from '../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../shared/i18n/LocalizationProvider';
import { selectAreNumbersHidden } from '../application/preferencesSlice';

/** Returns the formatter of every sugar figure. It yields null while the user hides the numbers. */
export function useSugarText(): (sugarGrams: number) => string | null {
  const areNumbersHidden = useAppSelector(selectAreNumbersHidden);
  const { formatGrams } = useLocalization();
  return (sugarGrams) => (areNumbersHidden ? null : formatGrams(sugarGrams));
}
