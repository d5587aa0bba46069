import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TABS_BY_ROLE } from './tabs';
import { Icon } from '../components/display/Icon';
import { useCurrentUser } from '../context/UserContext';
import { useLabelLinkNavigation } from '../hooks/label/useLabelLinks';
import { colors, fonts, sizes } from '../theme';
import type { TabParams } from '../types/navigation';

const Tabs = createBottomTabNavigator<TabParams>();

export function RoleTabs(): ReactNode {
  const { role } = useCurrentUser();
  const { bottom } = useSafeAreaInsets();
  useLabelLinkNavigation();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: sizes.largeTouchTarget + bottom },
      }}
    >
      {TABS_BY_ROLE[role].map(({ name, title, icon, activeIcon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? activeIcon : icon} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
});
