import { NavigationContext } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import '../locales/i18n';
import { clearFeedback, confirm } from '../stores/feedback';
import { Banner } from './Banner';
import { BottomSheet } from './overlays/BottomSheet';
import { OverlayHost } from './overlays/OverlayHost';
import { TextField } from './TextField';

let spoken;

beforeEach(() => {
  jest.useFakeTimers();
  spoken = [];
  AccessibilityInfo.announceForAccessibilityWithOptions = message => spoken.push(message);
  AccessibilityInfo.sendAccessibilityEvent = (view, event) => spoken.push(`${event} on ${view.props.children}`);
});
afterEach(() => jest.useRealTimers());

test('each new error is read out once, and nothing else is', () => {
  const form = (error, failure) => (
    <>
      <Banner message="Pending sync" />
      <TextField label="Phone" hint="With its area code" error={error} />
      <Banner tone="danger" message={failure} />
    </>
  );
  const { rerender } = render(form());
  rerender(form('Phone has too few digits'));
  rerender(form('Phone has too few digits', 'The phone is full'));
  rerender(form(undefined, 'The phone is full'));
  expect(spoken).toEqual(['Phone has too few digits', 'The phone is full']);
});

test('an error on a screen that is out of view is not', () => {
  render(
    <NavigationContext value={{ isFocused: () => false }}>
      <Banner tone="danger" message="Could not load this" />
    </NavigationContext>
  );
  expect(spoken).toEqual([]);
});

test('a sheet takes the focus to its title, and so does a question over it', () => {
  render(
    <OverlayHost>
      <BottomSheet title="Move to" onClose={() => undefined} />
    </OverlayHost>
  );
  act(() => jest.advanceTimersByTime(300));
  act(() => void confirm({ title: 'Discard your changes?', confirmLabel: 'Discard' }));
  act(() => jest.advanceTimersByTime(300));
  expect(spoken).toEqual(['focus on Move to', 'focus on Discard your changes?']);
  act(clearFeedback);
});
