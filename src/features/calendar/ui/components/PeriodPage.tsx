import { memo, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { selectFirstWeekday } from '../../../../shared/system/systemSlice';
import { Card, Spinner } from '../../../../shared/ui';
import { UnreadableDays } from '../../../diary/ui/components/UnreadableDays';
import { getPeriod, type PeriodKind } from '../../domain/period';
import { usePeriodDays } from '../usePeriodDays';
import { MonthCard } from './MonthCard';
import { Patterns } from './Patterns';
import { WeekCard } from './WeekCard';

interface PeriodPageProps {
  kind: PeriodKind;
  periodIndex: number;
}

/** One week or month with its patterns. It is memoized, because the pager renders again during each swipe. */
export const PeriodPage = memo(function PeriodPage({ kind, periodIndex }: PeriodPageProps) {
  const firstWeekday = useAppSelector(selectFirstWeekday);
  const { period, previousPeriod } = useMemo(
    () => ({
      period: getPeriod(kind, periodIndex, firstWeekday),
      previousPeriod: getPeriod(kind, periodIndex - 1, firstWeekday),
    }),
    [kind, periodIndex, firstWeekday],
  );
  const { status, days, retryLoad } = usePeriodDays(period);
  const DaysCard = kind === 'week' ? WeekCard : MonthCard;

  return (
    <ScrollView showsVerticalScrollIndicator={false}>
      <View className="gap-3 px-5 pb-8 pt-4">
        {status === 'loading' && (
          <Card className="h-56 justify-center">
            <Spinner />
          </Card>
        )}
        {status === 'unreadable' && (
          <Card className="px-5">
            <UnreadableDays onRetry={retryLoad} />
          </Card>
        )}
        {/* A week can span a readable and an unreadable month. */}
        {status !== 'loading' && days.length > 0 && <DaysCard days={days} />}
        {status === 'ready' && (
          <Patterns kind={kind} period={period} previousPeriod={previousPeriod} days={days} />
        )}
      </View>
    </ScrollView>
  );
});
