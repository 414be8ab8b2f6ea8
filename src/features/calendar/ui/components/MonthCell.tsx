import { View } from 'react-native';
import { Text } from '../../../../shared/ui';
import type { DiaryDay } from '../../../diary/domain/diaryDay';
import { EntryThumbnail } from '../../../diary/ui/components/EntryThumbnail';
import { useDaySummary } from '../useDaySummary';
import { CravingMark } from './CravingMark';
import { DayButton } from './DayButton';

export function MonthCell({ day }: { day: DiaryDay }) {
  const { label, isToday, isUpcoming, dayNumber, sugarText, cravingText } = useDaySummary(day);
  const [latestEntry] = day.entries;
  const emptyTileClass = cravingText ? 'bg-cravingSurface' : 'bg-surfaceInset';
  const numberClass = latestEntry ? 'bg-surface' : '';
  const numberColor = latestEntry ? 'text' : 'textMuted';
  return (
    <DayButton localDate={day.localDate} label={label} isUpcoming={isUpcoming} className="p-0.5">
      <View className={`aspect-square overflow-hidden rounded-xl ${isUpcoming ? '' : emptyTileClass}`}>
        {latestEntry && <EntryThumbnail entry={latestEntry} className="absolute inset-0" />}
        <View
          className={`m-0.5 min-w-4 items-center self-start rounded-full px-0.5 ${isToday ? 'bg-primary' : numberClass}`}
        >
          <Text variant="micro" weight="semibold" color={isToday ? 'onPrimary' : numberColor}>
            {dayNumber}
          </Text>
        </View>
        {cravingText && (
          <View className="absolute bottom-0.5 end-0.5">
            <CravingMark size={latestEntry ? 14 : 24} />
          </View>
        )}
        {isUpcoming && <View className="absolute inset-0 rounded-xl border border-border" />}
        {isToday && <View className="absolute inset-0 rounded-xl border-2 border-accent" />}
      </View>
      <View className="min-h-5 flex-row items-center justify-center">
        {sugarText && (
          <Text variant="micro" numberOfLines={1} adjustsFontSizeToFit className="shrink">
            {sugarText}
          </Text>
        )}
      </View>
    </DayButton>
  );
}
