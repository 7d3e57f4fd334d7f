import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useFeedback } from '../../stores/feedback';

/** Keeps a tall sheet's Close from under a toast's Undo. */
export function ToastClearance(): ReactElement {
  const toastsHeight = useFeedback(state => state.toastsHeight);
  const [height, setHeight] = useState(toastsHeight);
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  // It outlasts the toast, so that nothing moves under a finger, unless the keyboard needs the room.
  if (isTyping ? toastsHeight !== height : toastsHeight > height) setHeight(toastsHeight);
  return <View style={[styles.untouchable, { height }]} />;
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
