import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeedback } from '../../stores/feedback';

/** Keeps a tall sheet's Close from under a toast's Undo. It never shrinks, so nothing moves under a finger as a toast goes. */
export function ToastClearance(): ReactElement {
  const toastsHeight = useFeedback(state => state.toastsHeight);
  const [height, setHeight] = useState(toastsHeight);
  if (toastsHeight > height) setHeight(toastsHeight);
  return <View style={[styles.untouchable, { height }]} />;
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
