import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Stack';

/** A label at the left and its value at the right. Draws nothing without a value. */
export function DetailRow({
  label,
  value,
  strong,
}: {
  label: string;
  value: string | null | undefined;
  strong?: boolean;
}): ReactElement | null {
  if (!value) return null;
  return (
    <Row top gap="md">
      <AppText variant={strong ? 'strong' : 'body'} color={strong ? 'text' : 'muted'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant={strong ? 'strong' : 'body'} selectable style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '55%', flexShrink: 0 }, value: { flex: 1, minWidth: 0, textAlign: 'right' } });
