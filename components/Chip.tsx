import type { ReactElement } from 'react';
import { themedStyles } from '../contexts/appearance';
import { RADIUS, SPACE } from '../utils/designTokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { cardStyle } from './styles/cardStyle';
import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  /** Widens to help fill its line. */
  grow?: boolean;
  square?: boolean;
}

export function Chip({ label, chosen, onPress, role = 'checkbox', icon, grow, square }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = chosen ? 'onPrimary' : 'text';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen, grow && styles.grow, square && styles.square]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.ms,
    ...cardStyle(palette, 'round'),
  },
  chosen: { borderColor: palette.primary, backgroundColor: palette.primary },
  grow: { flexGrow: 1 },
  square: { borderRadius: RADIUS.row },
  label: { flexShrink: 1 },
}));
