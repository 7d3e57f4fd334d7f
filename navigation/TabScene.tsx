import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** In the browser a tab that is out of view stays in the page, where the keyboard could still reach it. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const reach = { inert: !useIsFocused() };
  return (
    <View style={styles.scene} {...reach}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
