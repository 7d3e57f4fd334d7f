// The test renderer lays nothing out, so the test reports the sizes that a phone would.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';
import { FieldScrollView } from './FieldScrollView';
import { KeyboardAvoider } from './KeyboardAvoider';

const focusField = (top, height) =>
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout: (_, answer) => answer(16, top, 358, height) });

afterEach(() => jest.restoreAllMocks());

test('a multi-line field is scrolled into view when the keyboard takes the room, and again as it grows', () => {
  render(<FieldScrollView />);
  const { props, instance } = screen.UNSAFE_getByType(ScrollView);
  props.innerViewRef.current = {};
  const tops = [];
  instance.scrollTo = ({ y }) => {
    tops.push(y);
    props.onScroll({ nativeEvent: { contentOffset: { y } } });
  };
  const resize = height => props.onLayout({ nativeEvent: { layout: { height } } });

  focusField(400, 64);
  resize(600);
  expect(tops).toEqual([]);
  resize(300);
  focusField(400, 120);
  props.onContentSizeChange();
  focusField(100, 48);
  props.onFocus();
  expect(tops).toEqual([196, 252, 68]);
});

test('only the page or sheet that is typed in ends above the keyboard', () => {
  render(
    <>
      {['Name', 'Note'].map(label => (
        <KeyboardAvoider key={label} bottomInset={34}>
          <View accessibilityLabel={label} />
        </KeyboardAvoider>
      ))}
    </>
  );
  const offsets = () => screen.UNSAFE_getAllByType(KeyboardAvoider).map(({ children }) => children[0].props.keyboardVerticalOffset);
  focusField(0, 0);
  fireEvent(screen.getByLabelText('Note'), 'focus');
  expect(offsets()).toEqual([-10_000, -34]);
  fireEvent(screen.getByLabelText('Name'), 'focus');
  expect(offsets()).toEqual([-34, -10_000]);
});
