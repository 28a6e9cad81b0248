import {createBottomTabNavigator, type BottomTabBarProps, type BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {Icon, type IconName} from '@skyperch/app/components/core';
import {AccountScreen} from '@skyperch/app/components/screens/AccountScreen';
import {FavoritesScreen} from '@skyperch/app/components/screens/FavoritesScreen';
import {HEADER_OPTIONS} from '@skyperch/app/components/screens/navigation/navigationTheme';
import {SlidingTabBar} from '@skyperch/app/components/screens/navigation/SlidingTabBar';
import {ToolsScreen} from '@skyperch/app/components/screens/ToolsScreen';
import {ViewerScreen} from '@skyperch/app/components/screens/ViewerScreen';
import type {TabRoutes} from '@skyperch/app/routes';
import {COLORS} from '@skyperch/app/theme/colors';
import type {ReactNode} from 'react';

const Tab = createBottomTabNavigator<TabRoutes>();

function tabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {title, tabBarAccessibilityLabel: title, tabBarIcon: ({focused}) => <Icon name={icon} color={focused ? 'accent' : 'text.faint'} />};
}

const renderTabBar = (props: BottomTabBarProps): ReactNode => <SlidingTabBar {...props} />;

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{...HEADER_OPTIONS, tabBarInactiveTintColor: COLORS['text.faint']}}>
      <Tab.Screen name="viewer" component={ViewerScreen} options={{...tabOptions('Viewer', 'earth-outline'), headerShown: false}} />
      <Tab.Screen name="favorites" component={FavoritesScreen} options={tabOptions('Favorites', 'star-outline')} />
      <Tab.Screen name="tools" component={ToolsScreen} options={tabOptions('Tools', 'analytics-outline')} />
      <Tab.Screen name="account" component={AccountScreen} options={tabOptions('Account', 'person-circle-outline')} />
    </Tab.Navigator>
  );
}
