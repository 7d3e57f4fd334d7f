import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../contexts/appearance';
import { READABLE, SPACE } from '../../utils/designTokens';

export function TopStrip({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top: paddingTop, left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  return (
    <View role="region" aria-label={label} style={[styles.strip, { paddingTop, paddingLeft, paddingRight }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  strip: { backgroundColor: palette.primaryTint, borderBottomWidth: 1, borderColor: palette.divider },
  content: { ...READABLE, gap: SPACE.sm, paddingVertical: SPACE.sm, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
}));
