import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { afterPaint } from '../../utils/afterPaint';
import { useStoreInView } from './useStoreInView';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['at once', undefined, 2],
  ['after the paint', afterPaint, 1],
])('a screen follows a store %s, and only catches up on what it missed when it is back in view', (_, schedule, beforePaint) => {
  const store = createStore(() => ({ count: 1 }));
  const screen = { inView: true, isFocused: () => screen.inView, addListener: (_event, listener) => void (screen.onFocus = listener) };
  const wrapper = ({ children }) => <NavigationContext value={screen}>{children}</NavigationContext>;
  const { result } = renderHook(() => useStoreInView(store, ({ count }) => count, schedule), { wrapper });
  const paint = () => act(() => jest.advanceTimersByTime(50));

  act(() => store.setState({ count: 2 }));
  expect(result.current).toBe(beforePaint);
  paint();
  expect(result.current).toBe(2);

  screen.inView = false;
  act(() => store.setState({ count: 3 }));
  paint();
  expect(result.current).toBe(2);
  screen.inView = true;
  act(() => screen.onFocus());
  expect(result.current).toBe(3);
});
