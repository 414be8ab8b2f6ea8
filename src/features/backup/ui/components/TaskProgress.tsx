import packageImage from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Button, ProgressBar, StatusView, Text } from '../../../../shared/ui';

interface TaskProgressProps {
  title: string;
  progress: number;
  onCancel: () => void;
}

export function TaskProgress({ title, progress, onCancel }: TaskProgressProps) {
  const { t } = useTranslation(['backup', 'common']);
  const { formatPercent } = useLocalization();
  // A task stops only after its current step, which can take seconds.
  const [isCancelling, setIsCancelling] = useState(false);
  useAnnouncement(title);

  function requestCancellation() {
    setIsCancelling(true);
    onCancel();
  }

  return (
    <StatusView image={packageImage} title={title} body={t('keepOpen')}>
      <ProgressBar label={title} progress={progress} />
      <Text aria-hidden weight="semibold" color="accent" className="mb-4 text-center">
        {formatPercent(progress * 100)}
      </Text>
      <Button
        variant="surface"
        label={t('common:actions.cancel')}
        isBusy={isCancelling}
        onPress={requestCancellation}
      />
    </StatusView>
  );
}
