import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BackupScreen } from '../../features/backup/ui/screens/BackupScreen';
import { RestoreScreen } from '../../features/backup/ui/screens/RestoreScreen';
import { DayDetailScreen } from '../../features/calendar/ui/screens/DayDetailScreen';
import { CustomFoodFormScreen } from '../../features/catalog/ui/screens/CustomFoodFormScreen';
import { CustomFoodsScreen } from '../../features/catalog/ui/screens/CustomFoodsScreen';
import { CravingOutcomeScreen } from '../../features/cravings/ui/screens/CravingOutcomeScreen';
import { CravingReasonScreen } from '../../features/cravings/ui/screens/CravingReasonScreen';
import { CravingSupportScreen } from '../../features/cravings/ui/screens/CravingSupportScreen';
import { RegularMealScreen } from '../../features/cravings/ui/screens/RegularMealScreen';
import { EntryDetailScreen } from '../../features/diary/ui/screens/EntryDetailScreen';
import { FoodPickerScreen } from '../../features/diary/ui/screens/FoodPickerScreen';
import { LogFoodScreen } from '../../features/diary/ui/screens/LogFoodScreen';
import { DisclaimerScreen } from '../../features/legal/ui/screens/DisclaimerScreen';
import { LicensesScreen } from '../../features/legal/ui/screens/LicensesScreen';
import { PrivacyScreen } from '../../features/legal/ui/screens/PrivacyScreen';
import { TermsScreen } from '../../features/legal/ui/screens/TermsScreen';
import { OnboardingScreen } from '../../features/onboarding/ui/screens/OnboardingScreen';
import { PlusScreen } from '../../features/plus/ui/screens/PlusScreen';
import { DataSummaryScreen } from '../../features/settings/ui/screens/DataSummaryScreen';
import { LanguageScreen } from '../../features/settings/ui/screens/LanguageScreen';
import { SettingsScreen } from '../../features/settings/ui/screens/SettingsScreen';
import { ThemeScreen } from '../../features/settings/ui/screens/ThemeScreen';
import { SkillDetailScreen } from '../../features/skills/ui/screens/SkillDetailScreen';
import { SkillPlayerScreen } from '../../features/skills/ui/screens/SkillPlayerScreen';
import { selectSettings } from '../../features/preferences/application/preferencesSlice';
import { useAppSelector } from '../../shared/hooks/storeHooks';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// Flows slide up but are not native modals, so that messages and sheets can appear above them.
const FLOW_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
} as const;

export function RootNavigator() {
  const isOnboarded = useAppSelector((state) => selectSettings(state).onboarded);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Group navigationKey={isOnboarded ? 'onboarded' : 'onboarding'}>
        <Stack.Screen name="LogFood" component={LogFoodScreen} options={FLOW_OPTIONS} />
        <Stack.Screen name="FoodPicker" component={FoodPickerScreen} />
        <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
        <Stack.Screen name="CustomFoods" component={CustomFoodsScreen} />
        <Stack.Screen name="CustomFoodForm" component={CustomFoodFormScreen} />
        <Stack.Screen name="DayDetail" component={DayDetailScreen} />
        <Stack.Screen name="CravingReason" component={CravingReasonScreen} options={FLOW_OPTIONS} />
        <Stack.Screen name="CravingSupport" component={CravingSupportScreen} />
        <Stack.Screen name="RegularMeal" component={RegularMealScreen} />
        <Stack.Screen name="CravingOutcome" component={CravingOutcomeScreen} />
        <Stack.Screen name="SkillDetail" component={SkillDetailScreen} />
        <Stack.Screen name="SkillPlayer" component={SkillPlayerScreen} options={FLOW_OPTIONS} />
        <Stack.Screen name="Plus" component={PlusScreen} options={FLOW_OPTIONS} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="Theme" component={ThemeScreen} />
        <Stack.Screen name="DataSummary" component={DataSummaryScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
