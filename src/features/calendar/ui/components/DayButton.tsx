import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '../../../../shared/date/localDate';
import { useAppNavigation } from '../../../../shared/hooks/useAppNavigation';
import { Touchable } from '../../../../shared/ui';

interface DayButtonProps {
  localDate: LocalDate;
  label: string;
  /** An upcoming day has nothing to open, so it is plain text. */
  isUpcoming: boolean;
  className: string;
  children: ReactNode;
}

export function DayButton({ localDate, label, isUpcoming, ...props }: DayButtonProps) {
  const navigation = useAppNavigation();
  if (isUpcoming) return <View accessible aria-label={label} {...props} />;
  return (
    <Touchable label={label} onPress={() => navigation.navigate('DayDetail', { localDate })} {...props} />
  );
}
