import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Text } from '../../../../shared/ui';
import type { DiaryDay } from '../../../diary/domain/diaryDay';
import { sumSugarGrams } from '../../../diary/domain/estimateSugarGrams';
import type { FoodEntry } from '../../../diary/domain/foodEntry';
import { EntryThumbnail } from '../../../diary/ui/components/EntryThumbnail';
import { useDaySummary } from '../useDaySummary';
import { useIsNarrow } from '../useIsNarrow';
import { Bar } from './Bar';
import { CravingMark } from './CravingMark';
import { DayButton } from './DayButton';

/** The day's first photos. The last tile counts the entries that do not fit. */
function Thumbnails({ entries, maxTileCount }: { entries: readonly FoodEntry[]; maxTileCount: number }) {
  const { t } = useTranslation('calendar');
  const photoCount = entries.length > maxTileCount ? maxTileCount - 1 : entries.length;
  return (
    <>
      {[...entries]
        .reverse()
        .slice(0, photoCount)
        .map((entry) => (
          <EntryThumbnail key={entry.id} entry={entry} className="h-11 w-11 rounded-xl" />
        ))}
      {photoCount < entries.length && (
        <View className="h-11 w-11 items-center justify-center rounded-xl bg-surfaceInset">
          <Text variant="micro" weight="semibold" color="textMuted">
            {t('moreEntries', { value: entries.length - photoCount })}
          </Text>
        </View>
      )}
    </>
  );
}

export function WeekRow({ day, maxSugarGrams }: { day: DiaryDay; maxSugarGrams: number }) {
  const { formatDate } = useLocalization();
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const { isToday, isUpcoming, sugarText, cravingText, ...summary } = useDaySummary(day);

  const date = (
    <View
      className={`items-center rounded-xl px-1 py-0.5 ${isCompact ? 'flex-row gap-2' : 'min-w-12'} ${isToday ? 'bg-primary' : ''}`}
    >
      <Text variant="caption" color={isToday ? 'onPrimary' : 'textMuted'}>
        {formatDate(day.localDate, 'shortWeekday')}
      </Text>
      <Text
        weight={isUpcoming ? 'regular' : 'semibold'}
        color={isToday ? 'onPrimary' : isUpcoming ? 'textMuted' : 'text'}
      >
        {summary.dayNumber}
      </Text>
    </View>
  );
  const records = !isUpcoming && (
    <View className={`flex-row flex-wrap items-center gap-1 ${isCompact ? 'w-full' : 'flex-1'}`}>
      <Thumbnails entries={day.entries} maxTileCount={isNarrow && !isCompact ? 2 : 3} />
      {cravingText && <CravingMark size={day.entries.length > 0 ? 24 : 44} />}
      {day.entries.length === 0 && (
        <Text variant="caption" color="textMuted" className="shrink ps-1">
          {cravingText ?? summary.entryText}
        </Text>
      )}
    </View>
  );
  const total = sugarText && (
    <View className={`gap-0.5 ${isNarrow ? 'min-w-12' : 'min-w-16'}`}>
      <Text weight="semibold">{sugarText}</Text>
      <Bar value={sumSugarGrams(day.entries)} maxValue={maxSugarGrams} tone="sugar" />
    </View>
  );

  return (
    <DayButton
      localDate={day.localDate}
      label={summary.label}
      isUpcoming={isUpcoming}
      className={`flex-row items-center justify-between gap-2 py-2 ${isCompact ? 'flex-wrap' : ''}`}
    >
      {date}
      {isCompact ? total : records}
      {isCompact ? records : total}
    </DayButton>
  );
}
