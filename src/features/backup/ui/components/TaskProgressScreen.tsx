import packageImage from '@lobehub/fluent-emoji-3d/assets/1f4e6.webp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useScreenAwake } from '../../../../shared/hooks/useScreenAwake';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Button, ProgressBar, Screen, StatusView, Text } from '../../../../shared/ui';

interface TaskProgressScreenProps {
  screenTitle: string;
  title: string;
  progress: number;
  onCancel: () => void;
}

export function TaskProgressScreen({ screenTitle, title, progress, onCancel }: TaskProgressScreenProps) {
  const { t } = useTranslation(['backup', 'common']);
  const { formatPercent } = useLocalization();
  // A task stops only after its current step, which can take seconds.
  const [isCancelling, setIsCancelling] = useState(false);
  useAnnouncement(title);
  // Auto-lock would suspend a long task.
  useScreenAwake();

  function requestCancellation() {
    setIsCancelling(true);
    onCancel();
  }

  const footer = (
    <>
      <ProgressBar label={title} progress={progress} />
      <Text aria-hidden weight="semibold" color="accent" className="text-center">
        {formatPercent(progress * 100)}
      </Text>
      <Button
        variant="surface"
        label={t('common:actions.cancel')}
        isBusy={isCancelling}
        onPress={requestCancellation}
      />
    </>
  );

  return (
    <Screen title={screenTitle} footer={footer}>
      <StatusView image={packageImage} title={title} body={t('keepOpen')} />
    </Screen>
  );
}
