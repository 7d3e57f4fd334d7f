import type { ViewStyle } from 'react-native';
import { RADIUS, type Palette } from '../../utils/designTokens';

/** A surface with a hairline around it. */
export const cardStyle = (palette: Palette, shape: keyof typeof RADIUS = 'row'): ViewStyle => ({
  borderRadius: RADIUS[shape],
  borderWidth: 1,
  borderColor: palette.divider,
  backgroundColor: palette.surface,
});
