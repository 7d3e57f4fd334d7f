import type { FlashListProps } from '@shopify/flash-list';
import { LayoutAnimation } from 'react-native';

export const ShiftingCell: FlashListProps<unknown>['CellRendererComponent'] = undefined;

/** Makes the rows slide to their new places in the next layout. */
export function slideRows(): void {
  LayoutAnimation.configureNext(LayoutAnimation.create(200, 'easeOut', 'opacity'));
}
