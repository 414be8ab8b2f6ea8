import bandageImage from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import { useTranslation } from 'react-i18next';
import { Button, StatusView } from '../../../../shared/ui';

/** Stands in for days whose month could not be read, so that they never look empty. */
export function UnreadableDays({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['diary', 'common']);
  return (
    <StatusView
      image={bandageImage}
      tint="tintPeach"
      title={t('day.unreadableTitle')}
      body={t('day.unreadableBody')}
    >
      <Button label={t('common:actions.retry')} onPress={onRetry} />
    </StatusView>
  );
}
