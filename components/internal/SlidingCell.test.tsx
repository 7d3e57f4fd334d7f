import { render, screen } from '@testing-library/react-native';
import { SlidingCell } from './SlidingCell';

test('a size that is reported late goes to the cell’s present row, and nowhere once the cell has gone', () => {
  const measured = [];
  const cell = index => <SlidingCell testID="cell" index={index} style={{ top: 0 }} onLayout={() => measured.push(index)} />;
  render(cell(5));
  const { onLayout: reportLate } = screen.getByTestId('cell').props;
  screen.rerender(cell(0));
  reportLate({});
  screen.unmount();
  reportLate({});
  expect(measured).toEqual([0]);
});
