import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { CrashBoundary } from '../components/CrashBoundary';
import { HiddenView } from '../components/internal/HiddenView';
import { NextUpBar } from '../screens/followUps/NextUpBar';
import { FollowUpSheetHost } from '../screens/followUps/sheets/FollowUpSheetHost';
import { SyncNotices } from '../screens/sync/SyncNotices';
import { SyncStrip } from '../screens/sync/SyncStrip';
import { clearFeedback, liftToasts } from '../stores/feedback';
import { TAB_ROOTS, type TabRoot } from '../utils/screenParams/screens';
import { accountRoutes } from './routes/accountRoutes';
import { catalogueRoutes } from './routes/catalogueRoutes';
import { followUpRoutes } from './routes/followUpRoutes';
import { quotationRoutes } from './routes/quotationRoutes';
import { syncRoutes } from './routes/syncRoutes';
import { TabBar } from './TabBar';
import { useBrowserBack } from './useBrowserBack';
import { useZoneRestart } from './useZoneRestart';

const Tabs = createBottomTabNavigator();
const Screens = createNativeStackNavigator();
const ROUTES = Object.entries({ ...followUpRoutes, ...accountRoutes, ...catalogueRoutes, ...quotationRoutes, ...syncRoutes });
// Page draws each screen's header.
const NO_HEADER = { headerShown: false };

const guarded = ({ children }: { children: ReactElement }): ReactElement => <CrashBoundary>{children}</CrashBoundary>;

// In the browser a tab that is out of view stays in the page, where the keyboard could still reach it.
function TabScene({ children }: { children: ReactElement }): ReactElement {
  return <HiddenView hidden={!useIsFocused()}>{children}</HiddenView>;
}

const inScene = ({ children }: { children: ReactElement }): ReactElement => <TabScene>{children}</TabScene>;

function stackFrom(root: TabRoot): ComponentType {
  return function TabStack() {
    return (
      <Screens.Navigator initialRouteName={root} screenOptions={NO_HEADER} screenLayout={guarded}>
        {ROUTES.map(([name, component]) => (
          <Screens.Screen key={name} name={name} component={component} />
        ))}
      </Screens.Navigator>
    );
  };
}

const STACKS = TAB_ROOTS.map(root => ({ name: `${root}Tab`, component: stackFrom(root) }));

const renderFoot = (props: BottomTabBarProps): ReactElement => (
  <>
    <View onLayout={({ nativeEvent }) => liftToasts(nativeEvent.layout.height)}>
      <NextUpBar />
      <SyncStrip />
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
      <Tabs.Navigator screenOptions={NO_HEADER} screenLayout={inScene} tabBar={renderFoot}>
        {STACKS.map(stack => (
          <Tabs.Screen key={stack.name} {...stack} />
        ))}
      </Tabs.Navigator>
      <FollowUpSheetHost />
      <SyncNotices />
    </>
  );
}
