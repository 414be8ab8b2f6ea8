import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../shared/hooks/storeHooks';
import { selectPlusStatus } from '../application/plusSelectors';

/** A short label for the current plan, such as "Not active" or "Yearly". */
export function usePlusStatusText(): string {
  const { t } = useTranslation('plus');
  return t(`status.${useAppSelector(selectPlusStatus)}`);
}
