import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toDate, toLocalDate, toLocalTime } from '../../../../shared/date/localDate';
import { useAppDispatch, useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useExclusiveAction } from '../../../../shared/hooks/useExclusiveAction';
import { usePermission } from '../../../../shared/hooks/usePermission';
import { useServices } from '../../../../shared/hooks/useServices';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { useWriteErrorHandler } from '../../../../shared/messages/useWriteErrorHandler';
import { ListRow, PermissionNotice, SwitchRow } from '../../../../shared/ui';
import { updateSettings } from '../../../preferences/application/preferencesSlice';
import { selectReminderTime } from '../../application/planReminders';
import { DEFAULT_REMINDER_TIME } from '../../domain/reminderDates';

/** The daily reminder's switch and time. Switching it on asks for the notification permission. */
export function ReminderRows() {
  const { t } = useTranslation('reminders');
  const dispatch = useAppDispatch();
  const { formatTime } = useLocalization();
  const { reminderScheduler, DateTimePicker } = useServices();
  const { isGranted, requestPermission } = usePermission(reminderScheduler);
  const reminderTime = useAppSelector(selectReminderTime);
  // Outlives the setting, so that switching off and on again restores the time.
  const [lastTime, setLastTime] = useState(reminderTime ?? DEFAULT_REMINDER_TIME);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const [enableReminder] = useExclusiveAction(async () => {
    await reminderScheduler.setUpChannel(t('channel'));
    await requestPermission();
    dispatch(updateSettings({ reminderTime: lastTime }));
  }, useWriteErrorHandler());

  function confirmTime(date: Date) {
    const localTime = toLocalTime(date);
    setIsPickerOpen(false);
    setLastTime(localTime);
    dispatch(updateSettings({ reminderTime: localTime }));
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        tint="tintYellow"
        title={t('toggle')}
        isOn={reminderTime !== null}
        onChange={(isOn) => (isOn ? enableReminder() : dispatch(updateSettings({ reminderTime: null })))}
      />
      {reminderTime !== null && (
        <>
          {isGranted === false && <PermissionNotice text={t('denied')} />}
          <View className="h-px bg-border" />
          <ListRow
            icon={Clock}
            tint="tintPeach"
            title={t('time')}
            value={formatTime(reminderTime)}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('time')}
          value={toDate(toLocalDate(new Date()), lastTime)}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
