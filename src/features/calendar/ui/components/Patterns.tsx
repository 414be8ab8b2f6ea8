import seedlingImage from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { Card, IllustrationTile, Text } from '../../../../shared/ui';
import type { DiaryDay } from '../../../diary/domain/diaryDay';
import { selectAreNumbersHidden } from '../../../preferences/application/preferencesSlice';
import {
  calculateCravingPatterns,
  calculateFoodPatterns,
  MIN_CRAVING_COUNT,
  MIN_LOGGED_DAY_COUNT,
} from '../../domain/patterns';
import type { Period, PeriodKind } from '../../domain/period';
import { AverageChart } from './AverageChart';
import { CravingCharts } from './CravingCharts';
import { FoodChart } from './FoodChart';

interface PatternsProps {
  kind: PeriodKind;
  period: Period;
  previousPeriod: Period;
  days: readonly DiaryDay[];
}

function TooLittleDataCard({ needsFoods, needsCravings }: { needsFoods: boolean; needsCravings: boolean }) {
  const { t } = useTranslation('calendar');
  const isCompact = useIsCompact();
  return (
    <Card accessible className="flex-row items-center gap-3 p-4">
      {!isCompact && <IllustrationTile source={seedlingImage} size={48} tint="tintGreen" />}
      <View className="flex-1 gap-0.5">
        {needsFoods && needsCravings && <Text weight="medium">{t('tooLittleData.title')}</Text>}
        {needsFoods && (
          <Text variant="caption" color="textMuted">
            {t('tooLittleData.foods', { count: MIN_LOGGED_DAY_COUNT })}
          </Text>
        )}
        {needsCravings && (
          <Text variant="caption" color="textMuted">
            {t('tooLittleData.cravings', { count: MIN_CRAVING_COUNT })}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function Patterns({ kind, period, previousPeriod, days }: PatternsProps) {
  const { t } = useTranslation('calendar');
  const areNumbersHidden = useAppSelector(selectAreNumbersHidden);
  const foods = useMemo(() => calculateFoodPatterns(days), [days]);
  const cravings = useMemo(() => calculateCravingPatterns(days), [days]);
  return (
    <>
      <Text role="heading" variant="heading" className="mt-2">
        {t(`${kind}.patterns`)}
      </Text>
      {foods && !areNumbersHidden && (
        <>
          <AverageChart kind={kind} period={period} previousPeriod={previousPeriod} average={foods.average} />
          <FoodChart measure="sugar" foods={foods.foodsBySugar} />
        </>
      )}
      {foods && areNumbersHidden && <FoodChart measure="count" foods={foods.foodsByCount} />}
      {cravings && <CravingCharts {...cravings} />}
      {(!foods || !cravings) && <TooLittleDataCard needsFoods={!foods} needsCravings={!cravings} />}
    </>
  );
}
