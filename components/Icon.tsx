import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ReactElement } from 'react';
import { usePalette } from '../contexts/appearance';
import type { TextColor } from './AppText';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

export const Icon = memo(function Icon({ name, size = 22, color = 'muted' }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
});
