import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/ui';
import type { BillingOutcome } from '../useBillingActions';

/** A completed purchase has a view of its own instead. */
export function OutcomeNotice({ outcome }: { outcome: BillingOutcome | null }) {
  const { t } = useTranslation('plus');
  if (outcome === null || outcome === 'purchased') return null;
  const isError = outcome === 'refused' || outcome === 'unreachable';
  return <Notice tone={isError ? 'error' : 'info'} text={t(`results.${outcome}`)} />;
}
