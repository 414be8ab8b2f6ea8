import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BadgeCelebration } from '../../features/badges/ui/components/BadgeCelebration';
import { BadgesScreen } from '../../features/badges/ui/screens/BadgesScreen';
import { CalendarScreen } from '../../features/calendar/ui/screens/CalendarScreen';
import { SkillsScreen } from '../../features/skills/ui/screens/SkillsScreen';
import { TodayScreen } from '../../features/today/ui/screens/TodayScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <>
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Skills" component={SkillsScreen} />
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Badges" component={BadgesScreen} />
      </Tabs.Navigator>
      <BadgeCelebration />
    </>
  );
}
