import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';
import { usePalette } from '../../contexts/appearance';
import { RADIUS, type Tone } from '../../utils/designTokens';

/** One line of a breakdown. With a tone, it is also the key to a ShareBar. */
export function ReportRow({ label, value, tone }: { label: string; value: string | number; tone?: Tone }): ReactElement {
  const palette = usePalette();
  return (
    <Row accessible>
      {tone && <View style={[styles.key, { backgroundColor: palette[tone] }]} />}
      <AppText variant="detail" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { width: 10, height: 10, borderRadius: RADIUS.round },
  label: { flex: 1, minWidth: 0 },
});
