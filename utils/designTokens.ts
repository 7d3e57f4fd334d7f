export const LIGHT = {
  ground: '#F3F4F6',
  surface: '#FFFFFF',
  divider: '#DFE2E7',
  outline: '#7C838E',
  text: '#1B1F24',
  muted: '#565D68',
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3F0FC',
  success: '#1F6B2A',
  successTint: '#E4F4E6',
  warning: '#8A4B00',
  warningTint: '#FFF1DA',
  danger: '#B3261E',
  dangerTint: '#FDE9E7',
  mutedTint: '#EBEDF0',
  inverse: '#262B32',
  onInverse: '#FFFFFF',
  inverseAccent: '#9CCBFB',
  scrim: 'rgba(10, 14, 20, 0.5)',
  shadow: 'rgba(10, 14, 20, 0.22)',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  ground: '#111316',
  surface: '#1D2025',
  divider: '#32373F',
  outline: '#868E9A',
  text: '#F1F3F5',
  muted: '#AEB5BF',
  primary: '#90C4F8',
  onPrimary: '#082544',
  primaryTint: '#1A314A',
  success: '#8FD49A',
  successTint: '#1B3521',
  warning: '#F6C177',
  warningTint: '#3D2C12',
  danger: '#F6A8A1',
  dangerTint: '#45201D',
  mutedTint: '#2A2E35',
  inverse: '#E6E9ED',
  onInverse: '#1B1F24',
  inverseAccent: '#0F559F',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** A meaning with two colours: `palette[tone]` for text and `palette[`${tone}Tint`]` behind it. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'muted';

export const SPACE = { xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32 } as const;
export const RADIUS = { row: 8, panel: 16, round: 999 } as const;
export const TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 58;
/** The room that a floating action or a footer button takes at the foot of a screen. */
export const ACTION_CLEARANCE = 88;

/** Keeps content readable on a wide screen. */
export const READABLE = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;

export const TYPE = {
  figure: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;
