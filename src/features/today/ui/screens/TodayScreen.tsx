import SettingsIcon from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectCurrentLocalDate } from '../../../../shared/date/clockSlice';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { IconButton, StatusBarBackdrop, TabHeader } from '../../../../shared/ui';
import { BackupReminderCard } from '../../../backup/ui/components/BackupReminderCard';
import { OpenCravingCard } from '../../../cravings/ui/components/OpenCravingCard';
import { DayList } from '../../../diary/ui/components/DayList';
import { StreakCard } from '../../../streak/ui/components/StreakCard';
import { EmptyDiary } from '../components/EmptyDiary';
import { MainActions } from '../components/MainActions';

export function TodayScreen() {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useAppNavigation();
  const { formatDate } = useLocalization();
  const currentDate = useAppSelector(selectCurrentLocalDate);

  const settingsButton = (
    <IconButton
      variant="onHeader"
      icon={SettingsIcon}
      label={t('openSettings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );

  return (
    <View className="flex-1">
      <DayList
        localDate={currentDate}
        totalTitle={t('sugarTitle')}
        emptyState={<EmptyDiary />}
        header={
          <>
            <TabHeader
              title={t('common:today')}
              overline={formatDate(currentDate, 'weekdayMonthDay')}
              accessory={settingsButton}
              isOverlapped
            />
            <View className="-mt-16 gap-3 px-5 pb-3">
              <StreakCard />
              <OpenCravingCard />
              <MainActions />
            </View>
          </>
        }
        footer={
          <View className="px-5 pt-3">
            <BackupReminderCard />
          </View>
        }
      />
      <StatusBarBackdrop />
    </View>
  );
}
