import { clearFeedback, showToast, useFeedback } from './feedback';

const undo = { label: 'Undo', onPress: () => undefined };
const messages = () => useFeedback.getState().toasts.map(({ message }) => message);

afterEach(clearFeedback);

test('a toast replaces one with the same words or action, and the oldest of three', () => {
  showToast({ message: 'Moved Anita', action: undo });
  showToast({ message: 'Moved Bela', action: undo });
  expect(messages()).toEqual(['Moved Bela']);
  for (const message of ['Saved', 'Saved', 'Copied']) showToast({ message });
  expect(messages()).toEqual(['Saved', 'Copied']);
});

test('a pinned toast outlasts all of those', () => {
  showToast({ message: '3 moved', action: undo, pinned: true });
  showToast({ message: '3 moved', action: undo, pinned: true });
  showToast({ message: 'Moved Anita', action: undo });
  for (const message of ['Saved', 'Copied']) showToast({ message });
  expect(messages()).toEqual(['3 moved', '3 moved', 'Saved', 'Copied']);
});
