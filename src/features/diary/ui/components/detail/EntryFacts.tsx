import ChartPie from 'lucide-react-native/icons/chart-pie';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Utensils from 'lucide-react-native/icons/utensils';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addLocalDays, toLocalDate } from '../../../../../shared/date/localDate';
import { useAppSelector } from '../../../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../../../shared/i18n/LocalizationProvider';
import { ListGroup, ListRow, Text } from '../../../../../shared/ui';
import { selectLoadedCraving } from '../../../application/diarySlice';
import type { FoodEntry } from '../../../domain/foodEntry';
import { useDiaryMonths } from '../../useDiaryMonths';
import { usePortionText } from '../../usePortionText';

/** The craving began shortly before `createdAt`, which can be in another month than the entry's `localDate`. */
function useCravingOutcome({ cravingId, createdAt }: FoodEntry) {
  const createdDate = toLocalDate(new Date(createdAt));
  useDiaryMonths(cravingId === null ? [] : [addLocalDays(createdDate, -1), createdDate]);
  return useAppSelector((state) => selectLoadedCraving(state, cravingId)?.outcome);
}

export function EntryFacts({ entry }: { entry: FoodEntry }) {
  const { t } = useTranslation('diary');
  const { formatTime, formatPercent, formatNumber } = useLocalization();
  const { formatFullPortion } = usePortionText();
  const outcome = useCravingOutcome(entry);
  const { latApprox, lonApprox, note } = entry;
  return (
    <ListGroup>
      <ListRow icon={Clock} title={t('form.time')} value={formatTime(entry.localTime)} />
      <ListRow icon={Utensils} title={t('form.portion')} value={formatFullPortion(entry)} />
      <ListRow icon={ChartPie} title={t('detail.amountEaten')} value={formatPercent(entry.amountEatenPct)} />
      {outcome && <ListRow icon={Wind} title={t('detail.afterCraving')} value={t(`outcomes.${outcome}`)} />}
      {latApprox !== null && lonApprox !== null && (
        <ListRow
          icon={MapPin}
          title={t('detail.location')}
          value={`${formatNumber(latApprox)}° / ${formatNumber(lonApprox)}°`}
        />
      )}
      {note !== null && (
        <View className="gap-0.5 py-3">
          <Text variant="caption" color="textMuted">
            {t('form.note')}
          </Text>
          {/* A note keeps the direction of its own script. */}
          <Text selectable style={{ writingDirection: 'auto' }}>
            {note}
          </Text>
        </View>
      )}
    </ListGroup>
  );
}
