import type { ComponentType } from 'react';
import type { ScreenName } from '../utils/screenParams/screens';

export type RouteTable = Partial<Record<ScreenName, ComponentType>>;
