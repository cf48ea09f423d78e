import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import { useMemo } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import PracticeStack from './stacks/PracticeStack';
import SavedStack from './stacks/SavedStack';
import ScanStack from './stacks/ScanStack';
import TranslateStack, { type TranslateRoutes } from './stacks/TranslateStack';
import TutorStack from './stacks/TutorStack';
import TabBar from './TabBar';

export type TabRoutes = {
  TranslateTab: NavigatorScreenParams<TranslateRoutes>;
  ScanTab: undefined;
  TutorTab: undefined;
  PracticeTab: undefined;
  SavedTab: undefined;
};

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export default function Tabs() {
  const insets = useSafeAreaInsets();
  // The tab bar takes the bottom inset, so the pages above it have none.
  const pageInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={pageInsets}>
      <Tab.Navigator
        tabBar={renderTabBar}
        safeAreaInsets={insets}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="TranslateTab" component={TranslateStack} />
        <Tab.Screen name="ScanTab" component={ScanStack} />
        <Tab.Screen name="TutorTab" component={TutorStack} />
        <Tab.Screen name="PracticeTab" component={PracticeStack} />
        <Tab.Screen name="SavedTab" component={SavedStack} />
      </Tab.Navigator>
    </SafeAreaInsetsContext>
  );
}
