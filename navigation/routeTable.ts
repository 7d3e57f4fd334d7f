import type { ComponentType } from 'react';
import type { ScreenName } from '../utils/screenParams';

export type RouteTable = Partial<Record<ScreenName, ComponentType>>;
