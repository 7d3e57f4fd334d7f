import type { ReactElement } from 'react';
import { themedStyles } from '../contexts/appearance';
import { RADIUS, SPACE } from '../utils/designTokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** A list's one "add" action, within reach of a thumb. */
export function FloatingAction({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" color="onPrimary" />
      <AppText variant="strong" color="onPrimary" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACE.md,
    paddingRight: 20,
    borderRadius: RADIUS.panel,
    backgroundColor: palette.primary,
    boxShadow: `0 3px 10px ${palette.shadow}`,
  },
}));
