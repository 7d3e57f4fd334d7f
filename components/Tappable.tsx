import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { tappableStyle, type TappableProps } from './tappableProps';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable(props: TappableProps): ReactElement {
  return <Pressable role="button" {...props} style={({ pressed }) => [tappableStyle(props), pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
