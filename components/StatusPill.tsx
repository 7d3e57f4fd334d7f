import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/appearance';
import { RADIUS, SPACE, type Tone } from '../utils/designTokens';
import { AppText } from './AppText';
import { useTints } from './styles/tints';

export function StatusPill({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const dotColor = { backgroundColor: usePalette()[tone] };
  return (
    <View style={[styles.pill, useTints()[tone]]}>
      <View style={[styles.dot, dotColor]} />
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function UnsentPill(): ReactElement {
  return <StatusPill tone="warning" label={useTranslation().t('pendingSync')} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.round },
  label: { flexShrink: 1 },
});
