import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { CrashBoundary } from '../components/CrashBoundary';
import { NextUpBar } from '../screens/followUps/NextUpBar';
import { FollowUpSheetHost } from '../screens/followUps/sheets/FollowUpSheetHost';
import { NoticeBar } from '../screens/sync/NoticeBar';
import { SyncStatusBar } from '../screens/sync/SyncStatusBar';
import { clearFeedback, liftToasts } from '../stores/feedback';
import { TAB_ROOTS, type TabRoot } from '../utils/screenParams/screens';
import { accountRoutes } from './routes/accountRoutes';
import { catalogueRoutes } from './routes/catalogueRoutes';
import { followUpRoutes } from './routes/followUpRoutes';
import { quotationRoutes } from './routes/quotationRoutes';
import { syncRoutes } from './routes/syncRoutes';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';
import { useBrowserBack } from './useBrowserBack';
import { useZoneRestart } from './useZoneRestart';

const Tabs = createBottomTabNavigator();
const Screens = createNativeStackNavigator();
const ROUTES = Object.entries({ ...followUpRoutes, ...accountRoutes, ...catalogueRoutes, ...quotationRoutes, ...syncRoutes });
// Page draws each screen's header.
const NO_HEADER = { headerShown: false };
// TabScene decides when a tab is drawn.
const TAB_OPTIONS = { ...NO_HEADER, lazy: false };

const withCrashBoundary = ({ children }: { children: ReactElement }): ReactElement => <CrashBoundary>{children}</CrashBoundary>;

// The two most used before a thumb can reach them, and all apart, so that taps get their turn in between.
const DRAW_AFTER_MS: Record<TabRoot, number> = { Customers: 100, FollowUps: 500, Quotations: 2_000, More: 2_500, Dashboard: 3_000 };

function stackFrom(root: TabRoot): ComponentType {
  return function TabStack() {
    return (
      <TabScene drawAfterMs={DRAW_AFTER_MS[root]}>
        <Screens.Navigator initialRouteName={root} screenOptions={NO_HEADER} screenLayout={withCrashBoundary}>
          {ROUTES.map(([name, component]) => (
            <Screens.Screen key={name} name={name} component={component} />
          ))}
        </Screens.Navigator>
      </TabScene>
    );
  };
}

const STACKS = TAB_ROOTS.map(root => ({ name: `${root}Tab`, component: stackFrom(root) }));

const renderBottomBars = (props: BottomTabBarProps): ReactElement => (
  <>
    <View onLayout={({ nativeEvent }) => liftToasts(nativeEvent.layout.height)}>
      <NextUpBar />
      <NoticeBar />
      <SyncStatusBar />
    </View>
    <TabBar {...props} />
  </>
);

export function SignedInTabs(): ReactElement {
  useEffect(() => clearFeedback, []);
  useBrowserBack();
  useZoneRestart();
  return (
    <>
      <Tabs.Navigator screenOptions={TAB_OPTIONS} tabBar={renderBottomBars}>
        {STACKS.map(stack => (
          <Tabs.Screen key={stack.name} {...stack} />
        ))}
      </Tabs.Navigator>
      <FollowUpSheetHost />
    </>
  );
}
