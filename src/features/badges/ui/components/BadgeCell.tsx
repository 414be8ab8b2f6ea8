import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectCurrentLocalDate } from '../../../../shared/date/clockSlice';
import type { LocalDate } from '../../../../shared/date/localDate';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Text, Touchable } from '../../../../shared/ui';
import type { BadgeStatus } from '../useBadgeStatuses';
import { useBadgeText } from '../useBadgeText';
import { Medallion } from './Medallion';

const LAYOUTS = {
  column: {
    // Just under a third, so that rounding cannot wrap the third cell.
    cellClass: 'w-[33.3%] items-center gap-1.5 px-1',
    boxClass: 'self-stretch',
    textClass: 'text-center',
    detailVariant: 'micro',
  },
  row: {
    cellClass: 'w-full flex-row items-center gap-3 px-4',
    boxClass: 'flex-1',
    textClass: '',
    detailVariant: 'caption',
  },
} as const;

interface BadgeCellProps {
  status: BadgeStatus;
  /** A badge that has a line of the grid to itself puts its text beside the medallion. */
  isAlone: boolean;
  onPress: () => void;
}

function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.startsWith(second.slice(0, 'YYYY'.length));
}

export function BadgeCell({ status, isAlone, onPress }: BadgeCellProps) {
  const { badge, earnedDate, progress } = status;
  const { t } = useTranslation('badges');
  const { formatDate } = useLocalization();
  const currentDate = useAppSelector(selectCurrentLocalDate);
  const { name, criterionText } = useBadgeText(badge);
  const isCompact = useIsCompact();
  const { cellClass, boxClass, textClass, detailVariant } = LAYOUTS[isCompact || isAlone ? 'row' : 'column'];

  const dateText =
    earnedDate &&
    formatDate(earnedDate, isSameYear(earnedDate, currentDate) ? 'shortMonthDay' : 'shortMonthDayYear');
  const progressText =
    progress !== null && progress.value > 0
      ? t('progress', { value: progress.value, total: progress.threshold })
      : null;
  const statusLabels = dateText ? [t('earnedOn', { date: dateText })] : [t('locked'), progressText];

  return (
    <Touchable
      label={[name, criterionText, ...statusLabels].filter(Boolean).join(', ')}
      className={cellClass}
      onPress={onPress}
    >
      <Medallion badge={badge} size={isCompact ? 56 : 80} isLocked={earnedDate === null} />
      <View className={boxClass}>
        <Text variant="caption" weight="semibold" className={textClass}>
          {name}
        </Text>
        <Text variant={detailVariant} weight="regular" color="textMuted" className={textClass}>
          {criterionText}
        </Text>
        <Text
          variant={detailVariant}
          weight="medium"
          color={dateText ? 'accent' : 'textMuted'}
          className={textClass}
        >
          {dateText ?? progressText ?? t('locked')}
        </Text>
      </View>
    </Touchable>
  );
}
