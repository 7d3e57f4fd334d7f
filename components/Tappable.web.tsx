// The browser's Pressable redraws at each hover, focus and press, five times for a tap. Here the page's CSS shows those.
import type { KeyboardEvent, PointerEvent, ReactElement } from 'react';
import { View } from 'react-native';
import { clickOnLift } from './browser/clickOnLift';
import { ignoreHover } from './browser/ignoreHover';
import { watchForHold } from './browser/watchForHold';
import { tappableStyle, type TappableProps } from './tappableProps';

const MARKED = { tappable: '' };
clickOnLift('[data-tappable]');
ignoreHover();

/** Only the role "button" becomes a real button, which the keyboard presses by itself. */
function pressByKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== 'Enter' && event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

export function Tappable(props: TappableProps): ReactElement {
  const { onPress, onLongPress, disabled, role = 'button', ...rest } = props;
  const touch = (event: PointerEvent): void => {
    // A caret left behind by a closed form makes Chromium search the whole page for its place on every frame.
    getSelection()?.removeAllRanges();
    if (onLongPress) watchForHold(event, onLongPress);
  };
  const input = { tabIndex: 0, onClick: () => onPress(), onPointerDown: touch, onKeyDown: role === 'button' ? undefined : pressByKey };
  const browserProps: object = { dataSet: MARKED, ...(disabled ? { tabIndex: -1 } : input) };
  return <View {...rest} {...browserProps} role={role} aria-disabled={disabled} style={tappableStyle(props)} />;
}
