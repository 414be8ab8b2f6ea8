import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CravingLink } from '../../features/diary/application/entryThunks';
import type { ReasonId } from '../../features/diary/domain/craving';
import type { RecordKey } from '../../features/diary/domain/diaryMonth';
import type { LocalDate } from '../../shared/date/localDate';

export type TabRoutes = Record<'Today' | 'Skills' | 'Calendar' | 'Badges', undefined>;

export type SourcePurpose = 'edit' | 'repeat' | 'samePhoto';

export interface LogFoodParams {
  /** Logs for this day instead of now. */
  localDate?: LocalDate;
  /** Saving resolves this craving and returns to Today. */
  cravingLink?: CravingLink;
  /** Starts from a stored entry: to edit it, to log it again, or to log another food in its photo. */
  source?: { entryId: string; purpose: SourcePurpose };
  /** The result of the food picker. */
  pickedFoodId?: string;
}

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LogFood: LogFoodParams | undefined;
  FoodPicker: undefined;
  EntryDetail: { entryId: string };
  CustomFoods: undefined;
  /** With `searchText`, the form was opened from the food picker and returns its food to Log food. */
  CustomFoodForm: { foodId?: string; searchText?: string } | undefined;
  DayDetail: { localDate: LocalDate };
  CravingReason: undefined;
  CravingSupport: RecordKey;
  RegularMeal: RecordKey;
  CravingOutcome: RecordKey;
  SkillDetail: { skillId: string };
  SkillPlayer: { skillId: string; craving?: RecordKey & { reasonId: ReasonId } };
  Plus: undefined;
  Terms: undefined;
  Privacy: undefined;
  Settings: undefined;
  Language: undefined;
  Theme: undefined;
  DataSummary: undefined;
  Disclaimer: undefined;
  Licenses: undefined;
  Backup: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type StackNavigation = NativeStackNavigationProp<StackRoutes>;
