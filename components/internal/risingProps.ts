import type { ViewProps } from 'react-native';

export const RISE = 96;
export const RISE_MS = 180;

export interface SlideUpProps extends ViewProps {
  shown: boolean;
}
