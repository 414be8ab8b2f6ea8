import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectCurrentLocalDate } from '../../../../shared/date/clockSlice';
import { addLocalDays, DAYS_PER_WEEK, listLocalDates } from '../../../../shared/date/localDate';
import { useAppSelector } from '../../../../shared/hooks/storeHooks';
import { useLocalization } from '../../../../shared/i18n/LocalizationProvider';
import { GradientFill, Icon, Text } from '../../../../shared/ui';
import { selectCheckIns } from '../../application/streakSlice';

const DAY_STYLES = {
  checkedIn: { className: '', color: 'onStreak' },
  today: { className: 'border-2 border-dashed border-accent', color: 'accent' },
  empty: { className: 'bg-surfaceInset', color: 'textMuted' },
} as const;

function DayMark({ label, status }: { label: string; status: keyof typeof DAY_STYLES }) {
  const { className, color } = DAY_STYLES[status];
  return (
    <View className="aspect-square max-w-9 flex-1">
      <View className={`flex-1 items-center justify-center overflow-hidden rounded-full ${className}`}>
        {status === 'checkedIn' && <GradientFill name="streak" />}
        <Text variant="micro" color={color}>
          {label}
        </Text>
      </View>
      {status === 'checkedIn' && (
        <View className="absolute -bottom-0.5 -end-0.5 rounded-full bg-surface p-0.5">
          <Icon icon={Check} size={10} />
        </View>
      )}
    </View>
  );
}

/** The last seven days, ending today. */
export function RecentCheckIns() {
  const { t } = useTranslation('streak');
  const { formatDate } = useLocalization();
  const currentDate = useAppSelector(selectCurrentLocalDate);
  const checkIns = useAppSelector(selectCheckIns);
  const dates = listLocalDates(addLocalDays(currentDate, 1 - DAYS_PER_WEEK), DAYS_PER_WEEK);
  const checkInCount = dates.filter((localDate) => localDate in checkIns).length;

  return (
    <View
      accessible
      role="img"
      aria-label={t('recentCheckIns', { value: checkInCount })}
      className="flex-row justify-between gap-1"
    >
      {dates.map((localDate) => (
        <DayMark
          key={localDate}
          label={formatDate(localDate, 'narrowWeekday')}
          status={localDate in checkIns ? 'checkedIn' : localDate === currentDate ? 'today' : 'empty'}
        />
      ))}
    </View>
  );
}
