import { act, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useRef } from 'react';
import { Platform, Text, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { RecordList } from './RecordList';

let slides;

// Reanimated registers `layout` in componentDidUpdate. By then Android has laid that commit out (FabricUIManagerBinding.cpp).
Animated.View = function PhoneView({ layout, ...props }) {
  const last = useRef({ layout, top: props.style.top });
  useLayoutEffect(() => {
    const { top } = props.style;
    if (top !== last.current.top && (Platform.OS === 'android' ? last.current.layout : layout)) slides.push([last.current.top, top]);
    last.current = { layout, top };
  });
  return <View {...props} />;
};

const renderRow = ({ id }) => <Text>{id}</Text>;
const list = (ids, listKey) => <RecordList items={[...ids].map(id => ({ id }))} listKey={listKey} renderRow={renderRow} />;
const nextFrames = () => act(() => jest.advanceTimersByTime(100));

beforeEach(() => {
  jest.useFakeTimers();
  slides = [];
  render(list('abcd', 'today'));
  nextFrames();
});
afterEach(() => {
  nextFrames();
  jest.useRealTimers();
});

test('the rows below a lost one slide up, and the cell that is reused for a new row jumps', () => {
  screen.rerender(list('acde', 'today'));
  expect(screen.queryByText('b')).toBeNull();
  expect(slides).toEqual([
    [200, 100],
    [300, 200],
  ]);
});

test('nothing slides under a new filter, nor when Undo puts a row back', () => {
  screen.rerender(list('acd', 'today'));
  nextFrames();
  slides = [];
  screen.rerender(list('abcd', 'today'));
  screen.rerender(list('cd', 'overdue'));
  expect(screen.getAllByText(/./)).toHaveLength(2);
  expect(slides).toEqual([]);
});
