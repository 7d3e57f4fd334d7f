export type { SwipeSide } from './SwipeActions';
