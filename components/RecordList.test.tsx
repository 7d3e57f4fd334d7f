import { act, render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import { RecordList } from './RecordList';

const renderRow = ({ id }) => <Text>{id}</Text>;
const list = (ids, listKey) => <RecordList items={[...ids].map(id => ({ id }))} listKey={listKey} renderRow={renderRow} />;
const finishSliding = () => act(() => jest.advanceTimersByTime(300));

/** Where a row is drawn. Each is 100 high. */
function topOf(id) {
  let drawnAt = 0;
  for (let view = screen.getByText(id); view; view = view.parent) {
    const { top = 0, transform } = (typeof view.type === 'string' && StyleSheet.flatten(view.props.style)) || {};
    drawnAt += top + (transform?.[0].translateY ?? 0);
  }
  return drawnAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  render(list('abcd', 'today'));
  finishSliding();
});
afterEach(() => {
  finishSliding();
  jest.useRealTimers();
});

test('the rows below a lost one slide up from where they were, and a new row is in its place at once', () => {
  screen.rerender(list('acde', 'today'));
  expect([...'acde'].map(topOf)).toEqual([0, 200, 300, 300]);
  finishSliding();
  expect([...'acde'].map(topOf)).toEqual([0, 100, 200, 300]);
});

test('nothing slides under a new filter', () => {
  screen.rerender(list('cd', 'overdue'));
  expect([...'cd'].map(topOf)).toEqual([0, 100]);
});
