import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Tag, Text, Touchable } from '../../../../shared/ui';
import { useSugarText } from '../../../preferences/ui/useSugarText';
import type { FoodEntry } from '../../domain/foodEntry';
import { useEntryFood } from '../useEntryFood';
import { usePortionText } from '../usePortionText';
import { EntryThumbnail } from './EntryThumbnail';

export function EntryRow({ entry }: { entry: FoodEntry }) {
  const { t } = useTranslation('diary');
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const { formatTime, formatPercent, joinDetails } = useLocalization();
  const { name } = useEntryFood()(entry);
  const sugarText = useSugarText()(entry.sugarGrams);
  const portion = usePortionText().formatShortPortion(entry);

  const time = formatTime(entry.localTime);
  const amount =
    entry.amountEatenPct === 100
      ? portion
      : t('day.partOfPortion', { percent: formatPercent(entry.amountEatenPct), portion });
  const cravingText = entry.cravingId === null ? null : t('detail.afterCraving');
  const sugarFigure = sugarText && <Text weight="semibold">{sugarText}</Text>;

  return (
    <Touchable
      label={[name, time, amount, cravingText, sugarText && t('day.sugarAmount', { sugar: sugarText })]
        .filter(Boolean)
        .join(', ')}
      className="flex-row items-center gap-3 py-1.5"
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    >
      <EntryThumbnail entry={entry} className="h-16 w-16 rounded-chip" />
      <View className="flex-1 items-start gap-0.5">
        <Text weight="medium">{name}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([time, amount])}
        </Text>
        {cravingText && <Tag label={cravingText} />}
        {isCompact && sugarFigure}
      </View>
      {!isCompact && sugarFigure}
    </Touchable>
  );
}
