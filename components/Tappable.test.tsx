import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ActionButton } from './ActionButton';
import { TapShield } from './internal/TapShield';
import { TextField } from './TextField';

let now = 0;
let pressed;

const touch = (afterMs, pageX, pageY) => ({ nativeEvent: { pageX, pageY, timestamp: (now += afterMs) } });
const press = (name, event) => fireEvent.press(screen.getByRole('button', { name }), event);
const shield = () => screen.queryByTestId('tap-shield', { includeHiddenElements: true });

beforeEach(() => {
  jest.useFakeTimers();
  now += 10_000;
  pressed = [];
  render(
    <>
      <TextField label="Note" />
      {['Save', 'Share'].map(label => (
        <ActionButton key={label} label={label} onPress={() => pressed.push(label)} />
      ))}
      <TapShield />
    </>
  );
});
afterEach(() => {
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
});

test.each([
  ['on the same button', 'Save', 120, 0, ['Save']],
  ['on what has taken its place', 'Share', 300, 20, ['Save']],
  ['on a neighbour', 'Share', 120, 44, ['Save', 'Share']],
  ['after a moment', 'Share', 400, 0, ['Save', 'Share']],
])('a second tap %s', (_, name, afterMs, distance, expected) => {
  press('Save', touch(0, 200, 700));
  press(name, touch(afterMs, 200, 700 + distance));
  expect(pressed).toEqual(expected);
});

test('a pair is judged by when the finger touched, however late a busy app hears of it', () => {
  press('Save', touch(0, 200, 700));
  act(() => jest.advanceTimersByTime(2_000));
  press('Share', touch(150, 200, 700));
  expect(pressed).toEqual(['Save']);
});

test('the spot is covered for a moment, and no longer', () => {
  press('Save', touch(0, 200, 700));
  expect(shield()).toHaveStyle({ left: 172, top: 672, width: 56, height: 56 });
  act(() => jest.advanceTimersByTime(400));
  expect(shield()).toBeNull();
});

test('a field keeps its own double tap, but a button that its keyboard lifts under the finger is not pressed', () => {
  fireEvent(screen.getByLabelText('Note'), 'pressIn', touch(0, 200, 450));
  expect(shield()).toBeNull();
  press('Save', touch(280, 200, 450));
  expect(pressed).toEqual([]);
});

test('presses by a screen reader or a keyboard have no place, and all count', () => {
  for (const name of ['Save', 'Share']) press(name, { nativeEvent: {}, timeStamp: now });
  expect(pressed).toEqual(['Save', 'Share']);
});
