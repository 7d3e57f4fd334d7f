import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../locales/i18n';
import { SearchField } from './SearchField';

let searches;

function type(word) {
  for (let length = 1; length <= word.length; length++) {
    fireEvent.changeText(screen.getByLabelText('Search'), word.slice(0, length));
    act(() => jest.advanceTimersByTime(180));
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  searches = [];
  render(<SearchField label="Search" onSearch={text => searches.push(text)} />);
});
afterEach(() => jest.useRealTimers());

test('a word typed at a thumb’s pace is searched at its first letter and its last', () => {
  type('ramesh');
  expect(screen.getByLabelText('Search')).toHaveDisplayValue('ramesh');
  act(() => jest.advanceTimersByTime(100));
  expect(searches).toEqual(['r', 'ramesh']);
});

test('leaving the field or clearing it does not wait', () => {
  type('ram');
  fireEvent(screen.getByLabelText('Search'), 'blur');
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(searches).toEqual(['r', 'ram', '']);
});
