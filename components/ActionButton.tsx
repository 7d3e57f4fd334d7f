import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { themedStyles, usePalette } from '../contexts/appearance';
import { RADIUS, SPACE } from '../utils/designTokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const CONTENT_COLORS = { primary: 'onPrimary', tonal: 'primary', outlined: 'primary', quiet: 'primary', danger: 'danger' } as const;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  /** For a request to the server. A local save needs no spinner. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares a Row with its neighbours, and wraps when their labels do not fit. */
  grow?: boolean;
  small?: boolean;
  /** What a screen reader says, when the label alone is not enough. It should contain the label. */
  spokenLabel?: string;
}

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, busy, disabled, grow, small, spokenLabel } = props;
  const styles = useStyles();
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[variant], !small && styles.large, grow && styles.grow]}
    >
      {busy ? <ActivityIndicator color={palette[color]} aria-hidden /> : icon && <Icon name={icon} size={small ? 18 : 20} color={color} />}
      <AppText variant={small ? 'label' : 'strong'} color={color} centered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.row,
  },
  large: { minHeight: 48, paddingHorizontal: SPACE.md },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.primary },
  tonal: { backgroundColor: palette.primaryTint },
  outlined: { borderWidth: 1, borderColor: palette.divider, backgroundColor: palette.surface },
  quiet: {},
  danger: { backgroundColor: palette.dangerTint },
}));
