import { View } from 'react-native';
import { selectCurrentLocalDate } from '../../../../shared/date/clockSlice';
import { listWeekDates } from '../../../../shared/date/localDate';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { selectFirstWeekday } from '../../../../shared/system/systemSlice';
import { Card, Text } from '../../../../shared/ui';
import type { DiaryDay } from '../../../diary/domain/diaryDay';
import { splitIntoWeeks } from '../../domain/period';
import { useIsNarrow } from '../useIsNarrow';
import { Legend } from './Legend';
import { MonthCell } from './MonthCell';

export function MonthCard({ days }: { days: readonly DiaryDay[] }) {
  const { formatDate } = useLocalization();
  const currentDate = useAppSelector(selectCurrentLocalDate);
  const firstWeekday = useAppSelector(selectFirstWeekday);
  // Seven 44 pt targets need the gutter's width on a small phone.
  const widthClass = useIsNarrow() ? '-mx-4 px-0.5' : '-mx-2 px-2';
  return (
    <Card className={`pb-1.5 pt-3 ${widthClass}`}>
      <View aria-hidden className="flex-row pb-1">
        {listWeekDates(currentDate, firstWeekday).map((localDate) => (
          <Text key={localDate} variant="micro" color="textMuted" className="flex-1 text-center">
            {formatDate(localDate, 'narrowWeekday')}
          </Text>
        ))}
      </View>
      {splitIntoWeeks(days, firstWeekday).map((week, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {week.map((day, columnIndex) => (
            <View key={columnIndex} className="flex-1">
              {day && <MonthCell day={day} />}
            </View>
          ))}
        </View>
      ))}
      <View className="px-2">
        <Legend days={days} />
      </View>
    </Card>
  );
}
