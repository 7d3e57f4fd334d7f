import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import '../../locales/i18n';
import { ToastClearance } from '../internal/ToastClearance';
import { TextField } from '../TextField';
import { BottomSheet } from './BottomSheet';
import { OverlayHost } from './OverlayHost';
import { ToastStack } from './ToastStack';

function Note({ label }) {
  const [text, setText] = useState('');
  return <TextField label={label} value={text} onChangeText={setText} />;
}

const closed = jest.fn();
const sheets = (...titles) => (
  <OverlayHost>
    {titles.map(title => (
      <BottomSheet key={title} title={title} onClose={() => closed(title)} footer={<Note label="Reason" />}>
        <Note label="Note" />
      </BottomSheet>
    ))}
  </OverlayHost>
);

test('a sheet that takes another’s place has none of its text, and closes as itself', () => {
  render(sheets('Anita'));
  for (const label of ['Note', 'Reason']) fireEvent.changeText(screen.getByLabelText(label), 'About grout');
  screen.rerender(sheets('Bela'));
  for (const label of ['Note', 'Reason']) expect(screen.getByLabelText(label)).toHaveDisplayValue('');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(closed.mock.calls).toEqual([['Bela']]);
});

test('a sheet keeps its text while others close under it and open over it', () => {
  render(sheets('Anita', 'Bela'));
  fireEvent.changeText(screen.getByLabelText('Note'), 'About grout');
  screen.rerender(sheets('Bela', 'Chand'));
  expect(screen.getByRole('heading')).toHaveTextContent('Chand');
  screen.rerender(sheets('Bela'));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('About grout');
});

test.each([
  [false, 44],
  [true, 0],
])('with the keyboard showing %s, the room that a sheet left for a toast ends at %d', (isVisible, height) => {
  useKeyboardState.mockImplementation(selector => selector({ isVisible }));
  render(sheets('Anita'));
  const viewOf = part => screen.UNSAFE_getByType(part).findByType('View');
  const layOutToasts = layout => fireEvent(viewOf(ToastStack), 'layout', { nativeEvent: { layout } });
  layOutToasts({ height: 44 });
  expect(viewOf(ToastClearance)).toHaveStyle({ height: 44 });
  layOutToasts({ height: 0 });
  expect(viewOf(ToastClearance)).toHaveStyle({ height });
});
