import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

export const tabScreenOptions: BottomTabNavigationOptions = {
  headerShown: false,
};
export const renderTabBar = undefined;
