import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../contexts/appearance';
import { RADIUS, SPACE } from '../utils/designTokens';
import { AppText } from './AppText';
import { Column } from './Stack';
import { Tappable } from './Tappable';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable role="switch" aria-label={label} aria-checked={value} disabled={disabled} onPress={() => onChange(!value)} style={styles.row}>
      <Column fill gap="none">
        <AppText variant="strong">{label}</AppText>
        {!!hint && (
          <AppText variant="detail" color="muted">
            {hint}
          </AppText>
        )}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: { width: 50, padding: 3, borderRadius: RADIUS.round, backgroundColor: palette.outline },
  trackOn: { backgroundColor: palette.primary, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round, backgroundColor: palette.surface },
  thumbOn: { backgroundColor: palette.onPrimary },
}));
