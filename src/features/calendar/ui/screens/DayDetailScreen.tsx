import plateImage from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { selectCurrentLocalDate } from '../../../../shared/date/clockSlice';
import { isSameLocalYear } from '../../../../shared/date/localDate';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useBottomPadding } from '../../../../shared/hooks/useBottomPadding';
import { useHasNarrowColumns } from '../../../../shared/hooks/useHasNarrowColumns';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Button, StatusView, TopBar } from '../../../../shared/ui';
import { DayList } from '../../../diary/ui/components/DayList';

export function DayDetailScreen({ navigation, route }: ScreenProps<'DayDetail'>) {
  const { localDate } = route.params;
  const { t } = useTranslation(['calendar', 'diary', 'common']);
  const { formatDate } = useLocalization();
  const bottomPadding = useBottomPadding();
  const currentYearStyle = useHasNarrowColumns() ? 'monthDay' : 'weekdayMonthDay';
  const currentDate = useAppSelector(selectCurrentLocalDate);
  const isCurrentYear = isSameLocalYear(localDate, currentDate);

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottomPadding }}>
      <TopBar title={formatDate(localDate, isCurrentYear ? currentYearStyle : 'shortMonthDayYear')} />
      <View className="flex-1">
        <DayList
          localDate={localDate}
          totalTitle={t('day.total')}
          header={<View className="h-2" />}
          emptyState={
            <StatusView image={plateImage} title={t('diary:day.noEntries')} body={t('day.emptyBody')} />
          }
        />
      </View>
      {localDate <= currentDate && (
        <Button
          label={t('common:actions.logFood')}
          icon={Camera}
          className="mx-5 mt-3"
          onPress={() =>
            navigation.navigate('LogFood', localDate === currentDate ? undefined : { localDate })
          }
        />
      )}
    </View>
  );
}
