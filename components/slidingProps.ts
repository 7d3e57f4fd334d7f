import type { ReactNode } from 'react';

export type SwipeSide = 'right' | 'left';

export interface SlidingProps {
  enabled: boolean;
  /** The way that it is pulled, and null once it is back. */
  onPull: (side: SwipeSide | null) => void;
  onSwipe: (side: SwipeSide) => void;
  testID: string;
  children: ReactNode;
}

/** Points of travel. */
export const STARTS_AT = 16;
export const SCROLLS_AT = 12;
export const ACTS_AT = 88;
export const RETURN_MS = 160;
const STOPS_AT = 120;

export function offsetAfter(travel: number): number {
  'worklet';
  return Math.max(-STOPS_AT, Math.min(STOPS_AT, travel));
}

export function sideOf(travel: number): SwipeSide {
  'worklet';
  return travel > 0 ? 'right' : 'left';
}
