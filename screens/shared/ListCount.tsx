import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { SPACE } from '../../utils/designTokens';

/** How many rows a list has, above the first. */
export function ListCount({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="detail" color="muted" style={styles.count}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ count: { paddingBottom: SPACE.sm } });
