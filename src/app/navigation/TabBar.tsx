import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Award from 'lucide-react-native/icons/award';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../shared/ui';
import { QuickActions } from './QuickActions';
import type { TabRoutes } from './routes';

const TAB_ICONS = { Today: House, Skills: Sprout, Calendar: CalendarDays, Badges: Award };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function renderTab(name: keyof TabRoutes) {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? 'accent' : 'textMuted';
    return (
      <Touchable
        role="tab"
        label={t(`tabs.${name}`)}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={t(`tabs.${name}`)}
        className="flex-1 items-center pt-2"
        onPress={() => navigation.navigate(name)}
      >
        <View
          className={`h-8 w-14 items-center justify-center overflow-hidden rounded-chip ${isSelected ? 'bg-accentSurface' : ''}`}
        >
          <Icon icon={TAB_ICONS[name]} color={color} />
        </View>
        <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {t(`tabs.${name}`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {renderTab('Today')}
      {renderTab('Skills')}
      <QuickActions />
      {renderTab('Calendar')}
      {renderTab('Badges')}
    </View>
  );
}
