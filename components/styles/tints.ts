import { themedStyles } from '../../contexts/appearance';

/** The background that goes with each tone. */
export const useTints = themedStyles(palette => ({
  primary: { backgroundColor: palette.primaryTint },
  success: { backgroundColor: palette.successTint },
  warning: { backgroundColor: palette.warningTint },
  danger: { backgroundColor: palette.dangerTint },
  muted: { backgroundColor: palette.mutedTint },
}));
