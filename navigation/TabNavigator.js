import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { AccountScreen } from '../screens/AccountScreen';
import { BrowseScreen } from '../screens/BrowseScreen';
import { ChatsScreen } from '../screens/ChatsScreen';
import { MyLoopScreen } from '../screens/MyLoopScreen';
import { markWelcomeSeen } from '../stores/sessionStore';
import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  // A link mounts the tabs without Welcome, which must not appear at a later launch either.
  useEffect(() => {
    markWelcomeSeen();
  }, []);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
    >
      <Tab.Screen name="Browse" component={BrowseScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="MyLoop" component={MyLoopScreen} />
      <Tab.Screen name="Profile" component={AccountScreen} />
    </Tab.Navigator>
  );
}
