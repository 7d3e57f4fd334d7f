import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { themedStyles, usePalette } from '../../contexts/appearance';
import { RADIUS, SPACE, type Tone } from '../../utils/designTokens';

/** A flat bar of coloured parts, out of `whole`. The same figures always stand beside it in words. */
export function ShareBar({ parts, whole }: { parts: { size: number; tone: Tone }[]; whole: number }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.track}>
      {parts.map(
        ({ size, tone }) => size > 0 && <View key={tone} style={{ width: `${(100 * size) / whole}%`, backgroundColor: palette[tone] }} />
      )}
    </View>
  );
}

/** A title and what it was worked out from, with its percentage at the right. */
export function Rate({ title, basis, percent }: { title: string; basis: string; percent: string | null }): ReactElement {
  return (
    <Row>
      <Column fill gap="none">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="detail" color="muted">
          {basis}
        </AppText>
      </Column>
      {percent !== null && <AppText variant="figure">{`${Number(percent)}%`}</AppText>}
    </Row>
  );
}

/** One line of a breakdown. With a tone, it is also the key to a ShareBar. */
export function ReportLine({ label, value, tone }: { label: string; value: string | number; tone?: Tone }): ReactElement {
  const styles = useStyles();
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

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: SPACE.sm,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    backgroundColor: palette.mutedTint,
  },
  key: { width: 10, height: 10, borderRadius: RADIUS.round },
  label: { flex: 1, minWidth: 0 },
}));
