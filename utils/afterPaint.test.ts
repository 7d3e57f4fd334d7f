import { afterPaint } from './afterPaint';

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = call => setTimeout(call, 16);
});
afterEach(() => jest.useRealTimers());

test('a task runs once after the frame, unless called off, and one that it adds waits for the next frame', () => {
  const ran = [];
  const first = () => {
    ran.push('first');
    afterPaint(() => ran.push('added'));
  };
  afterPaint(first);
  afterPaint(first);
  afterPaint(() => ran.push('called off'))();
  afterPaint(() => ran.push('second'));
  jest.advanceTimersByTime(15);
  expect(ran).toEqual([]);
  jest.advanceTimersByTime(5);
  expect(ran).toEqual(['first', 'second']);
  jest.advanceTimersByTime(20);
  expect(ran).toEqual(['first', 'second', 'added']);
});

test('a task that throws does not stop later ones for good', () => {
  const later = jest.fn();
  afterPaint(() => JSON.parse('{'));
  afterPaint(() => later());
  expect(() => jest.runAllTimers()).toThrow(SyntaxError);
  afterPaint(() => later());
  jest.runAllTimers();
  expect(later).toHaveBeenCalledTimes(2);
});
