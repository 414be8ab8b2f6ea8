import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/ui';

const SLOW_THRESHOLD_MS = 2000;

/** Appears once it has been mounted for longer than a store request normally takes. */
export function SlowStoreNotice() {
  const { t } = useTranslation('plus');
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow ? <Notice text={t('slow')} /> : null;
}
