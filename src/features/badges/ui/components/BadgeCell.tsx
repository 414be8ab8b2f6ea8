import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectCurrentLocalDate } from '../../../../shared/date/clockSlice';
import { isSameLocalYear } from '../../../../shared/date/localDate';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useIsCompact } from '../../../../shared/hooks/useIsCompact';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { Text, Touchable } from '../../../../shared/ui';
import type { BadgeStatus } from '../useBadgeStatuses';
import { useBadgeText } from '../useBadgeText';
import { Medallion } from './Medallion';

/** Just under each fraction, so that rounding cannot wrap the last cell of a row. */
const WIDTH_CLASSES = { 1: 'w-full', 2: 'w-[49.9%]', 3: 'w-[33.3%]' };

const LAYOUTS = {
  column: {
    cellClass: 'items-center gap-1.5',
    boxClass: 'self-stretch',
    textClass: 'text-center',
    detailVariant: 'micro',
  },
  row: {
    cellClass: 'flex-row items-center gap-3',
    boxClass: 'flex-1',
    textClass: '',
    detailVariant: 'caption',
  },
} as const;

interface BadgeCellProps {
  status: BadgeStatus;
  /** The column count of the cell's grid row. With 1, the text is beside the medallion. */
  columnCount: keyof typeof WIDTH_CLASSES;
  onPress: () => void;
}

export function BadgeCell({ status, columnCount, onPress }: BadgeCellProps) {
  const { badge, earnedDate, progress } = status;
  const { t } = useTranslation('badges');
  const { formatDate } = useLocalization();
  const currentDate = useAppSelector(selectCurrentLocalDate);
  const { name, criterionText } = useBadgeText(badge);
  const isCompact = useIsCompact();
  const { cellClass, boxClass, textClass, detailVariant } = LAYOUTS[columnCount === 1 ? 'row' : 'column'];

  // The inset aligns a single cell's medallion with the first column above it.
  const isInset = columnCount === 1 && !isCompact;

  const dateText =
    earnedDate &&
    formatDate(earnedDate, isSameLocalYear(earnedDate, currentDate) ? 'shortMonthDay' : 'shortMonthDayYear');
  const progressText =
    progress !== null && progress.value > 0
      ? t('progress', { value: progress.value, total: progress.threshold })
      : null;
  const statusLabels = dateText ? [t('earnedOn', { date: dateText })] : [t('locked'), progressText];

  return (
    <Touchable
      label={[name, criterionText, ...statusLabels].filter(Boolean).join(', ')}
      className={`${WIDTH_CLASSES[columnCount]} ${cellClass} ${isInset ? 'px-4' : 'px-1'}`}
      onPress={onPress}
    >
      <Medallion badge={badge} size={isCompact ? 48 : 80} isLocked={earnedDate === null} />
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
