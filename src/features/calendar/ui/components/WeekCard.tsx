import { View } from 'react-native';
import { Card } from '../../../../shared/ui';
import type { DiaryDay } from '../../../diary/domain/diaryDay';
import { sumSugarGrams } from '../../../diary/domain/estimateSugarGrams';
import { Legend } from './Legend';
import { WeekRow } from './WeekRow';

export function WeekCard({ days }: { days: readonly DiaryDay[] }) {
  const maxSugarGrams = Math.max(...days.map((day) => sumSugarGrams(day.entries)));
  return (
    <Card className="px-4 py-1.5">
      {days.map((day, dayIndex) => (
        <View key={day.localDate} className={dayIndex > 0 ? 'border-t border-border' : ''}>
          <WeekRow day={day} maxSugarGrams={maxSugarGrams} />
        </View>
      ))}
      <Legend days={days} />
    </Card>
  );
}
