import { useIsFocused } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toDate, toLocalDate } from '../../../../shared/date/localDate';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { useHasNarrowColumns } from '../../../../shared/hooks/useHasNarrowColumns';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { useServices } from '../../../../shared/hooks/useServices';
import { Icon, IconButton, Text, Touchable } from '../../../../shared/ui';
import type { PeriodKind } from '../../domain/period';
import type { CalendarPosition } from '../useCalendarPosition';
import { usePeriodTitle } from '../usePeriodTitle';

function TodayButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation(['calendar', 'common']);
  const isIconOnly = useHasNarrowColumns();
  return (
    <Touchable label={t('goToToday')} onPress={onPress} className="min-w-11 justify-center">
      <View className="items-center rounded-full bg-headerSurface px-3 py-1.5">
        {isIconOnly ? (
          <Icon icon={CalendarCheck} size={20} color="onHeader" />
        ) : (
          <Text variant="caption" weight="medium" color="onHeader">
            {t('common:today')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** The period's title, which opens the date picker, between the paging arrows. */
export function PeriodBar({ kind, position }: { kind: PeriodKind; position: CalendarPosition }) {
  const { t } = useTranslation('calendar');
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The header does not scroll, so large text must leave room for the days.
  const titleVariant = useIsCompact() ? 'navigation' : 'body';
  const title = usePeriodTitle(kind)(position.period);
  useAnnouncement(useIsFocused() ? title : undefined);

  function confirmDate(date: Date) {
    setIsPickerOpen(false);
    position.showDate(toLocalDate(date));
  }

  return (
    <View className="-mx-3 -mb-3 flex-row items-center">
      <IconButton
        variant="plain"
        label={t(`${kind}.previous`)}
        icon={ChevronLeft}
        isDirectional
        onPress={() => position.showPeriod(position.periodIndex - 1)}
      />
      <Touchable
        label={`${title}, ${t('goToDate')}`}
        onPress={() => setIsPickerOpen(true)}
        className="flex-1 flex-row items-center justify-center gap-1 px-1"
      >
        <Text variant={titleVariant} weight="semibold" color="onHeader" className="shrink text-center">
          {title}
        </Text>
        <Icon icon={ChevronDown} size={16} color="onHeader" />
      </Touchable>
      {!position.isCurrentPeriod && <TodayButton onPress={position.showCurrentPeriod} />}
      <IconButton
        variant="plain"
        label={t(`${kind}.next`)}
        icon={ChevronRight}
        isDirectional
        isDisabled={position.periodIndex >= position.lastPeriodIndex}
        onPress={() => position.showPeriod(position.periodIndex + 1)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('goToDate')}
          value={toDate(position.shownDate)}
          maximumDate={toDate(position.lastDate, '23:59')}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
