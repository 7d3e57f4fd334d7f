import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { useOnScreenChange } from './useOnScreenChange';

const [Tabs, Stack] = [createBottomTabNavigator(), createNativeStackNavigator()];
const Blank = () => null;
const Watcher = ({ onChange }) => void useOnScreenChange(onChange);
const stack = (
  <Stack.Navigator>
    <Stack.Screen name="List" component={Blank} />
    <Stack.Screen name="Detail" component={Blank} />
  </Stack.Navigator>
);

test('a tab that is drawn in the background is no change of screen, but opening a screen or a tab is', async () => {
  const [navigation, onChange, onStateChange] = [createNavigationContainerRef(), jest.fn(), jest.fn()];
  const app = (isWatching, isDrawn) => (
    <NavigationContainer ref={navigation} onStateChange={onStateChange}>
      <Tabs.Navigator screenOptions={{ lazy: false }}>
        <Tabs.Screen name="FollowUps">{() => stack}</Tabs.Screen>
        <Tabs.Screen name="More">{() => isDrawn && stack}</Tabs.Screen>
      </Tabs.Navigator>
      {isWatching && <Watcher onChange={onChange} />}
    </NavigationContainer>
  );
  await renderAsync(app(false, false));
  await screen.rerenderAsync(app(true, false));
  onStateChange.mockClear();
  await screen.rerenderAsync(app(true, true));
  expect(onStateChange).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
  await act(async () => navigation.navigate('Detail'));
  await act(async () => navigation.navigate('More'));
  expect(onChange).toHaveBeenCalledTimes(2);
});
