import { act, renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import { useFeedback } from '../contexts/feedback';
import { useZoneChange } from './useZoneChange';

let mockZone = 'Asia/Kolkata';
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockZone }] }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test('a new time zone offers a restart at each return to the app, and restarts only when the user agrees', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  renderHook(useZoneChange);
  const comeBack = () => act(async () => listen.mock.lastCall[1]('active'));
  const questions = () => useFeedback.getState().questions;

  await comeBack();
  expect(questions()).toEqual([]);

  mockZone = 'Asia/Dubai';
  await comeBack();
  await comeBack();
  expect(questions().map(({ title }) => title)).toEqual(['Your time zone has changed']);
  await act(async () => questions()[0].answer(false));
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await comeBack();
  await act(async () => questions()[0].answer(true));
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
