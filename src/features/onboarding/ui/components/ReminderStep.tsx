import bell from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import spoon from '@lobehub/fluent-emoji-3d/assets/1f944.webp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { IllustrationTile, Text } from '../../../../shared/ui';
import { selectReminderTime } from '../../../reminders/application/planReminders';
import { DEFAULT_REMINDER_TIME } from '../../../reminders/domain/reminderDates';
import { ReminderRows } from '../../../reminders/ui/components/ReminderRows';
import { useIsCondensed } from '../useIsCondensed';
import { StepLayout } from './StepLayout';

/** Shows what the lock screen will say. */
function ReminderPreview() {
  const { t } = useTranslation('reminders');
  const { formatTime } = useLocalization();
  const reminderTime = useAppSelector(selectReminderTime) ?? DEFAULT_REMINDER_TIME;
  return (
    <View accessible className="flex-row items-center gap-3 rounded-card bg-surfaceInset p-4">
      <IllustrationTile source={spoon} size={40} tint="surface" />
      <View className="flex-1">
        <View className="flex-row justify-between gap-2">
          <Text variant="caption" weight="semibold" className="shrink">
            {t('daily.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatTime(reminderTime)}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {t('daily.body')}
        </Text>
      </View>
    </View>
  );
}

export function ReminderStep() {
  const { t } = useTranslation('onboarding');
  const isCondensed = useIsCondensed();
  return (
    <StepLayout image={bell} title={t('reminder.title')} body={t('reminder.body')}>
      {!isCondensed && <ReminderPreview />}
      <View className="rounded-card border border-border px-4 py-1">
        <ReminderRows />
      </View>
    </StepLayout>
  );
}
