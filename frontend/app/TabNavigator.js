import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from '../components/ui/TabBar';
import { useAuth } from '../contexts/AuthContext';
import { useUnreadMessageCount } from '../hooks/useMessaging';
import { TABS_BY_ROLE } from './tabs';

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  const { user } = useAuth();
  const badgeCounts = { Messages: useUnreadMessageCount() };

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS_BY_ROLE[user.role].map(({ name, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: name, tabBarIconName: icon, tabBarBadge: badgeCounts[name] }}
        />
      ))}
    </Tabs.Navigator>
  );
}
