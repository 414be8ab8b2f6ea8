import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '../../../../shared/date/localDate';
import { Card, Spinner } from '../../../../shared/ui';
import { compareNewestFirst, getDiaryDay } from '../../domain/diaryDay';
import { useDiaryMonths } from '../useDiaryMonths';
import { CravingRow } from './CravingRow';
import { DayTotal } from './DayTotal';
import { EntryRow } from './EntryRow';
import { UnreadableDays } from './UnreadableDays';

interface DayListProps {
  localDate: LocalDate;
  /** The heading beside the day's total. */
  totalTitle: string;
  /** Shown in a card when the day has no records. */
  emptyState: ReactNode;
  /** These scroll with the list, and span its whole width. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** A day's total, entries and resolved cravings, as one scrolling card. */
export function DayList({ localDate, totalTitle, emptyState, header, footer }: DayListProps) {
  const { status, months, retryLoad } = useDiaryMonths([localDate]);
  const day = useMemo(() => getDiaryDay(months, localDate), [months, localDate]);
  const records = useMemo(() => [...day.entries, ...day.cravings].sort(compareNewestFirst), [day]);
  const hasRecords = records.length > 0;

  const placeholders = {
    ready: emptyState,
    loading: <Spinner />,
    unreadable: <UnreadableDays onRetry={retryLoad} />,
  };

  return (
    <FlashList
      data={records}
      keyExtractor={(record) => record.id}
      getItemType={(record) => ('categoryId' in record ? 'entry' : 'craving')}
      // New rows arrive at the top, and must push the others down rather than scroll out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      renderItem={({ item, index }) => (
        <View
          className={`mx-5 bg-surface px-4 ${index === records.length - 1 ? 'rounded-b-card pb-2.5' : ''}`}
        >
          {'categoryId' in item ? <EntryRow entry={item} /> : <CravingRow craving={item} />}
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          {hasRecords ? (
            <View className="mx-5 rounded-t-card bg-surface px-4 pb-2 pt-4">
              <DayTotal title={totalTitle} entries={day.entries} />
            </View>
          ) : (
            <Card className="mx-5 min-h-56 justify-center px-5">{placeholders[status]}</Card>
          )}
        </>
      }
      ListFooterComponent={<View className="pb-6">{footer}</View>}
    />
  );
}
