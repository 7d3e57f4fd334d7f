import { useId, type ReactElement } from 'react';
import { SheetPanel, type SheetPanelProps } from '../internal/SheetPanel';
import { Layer } from './Layer';

/** Closes by its button, a tap outside, a drag down on its head, Android's Back or Escape. Each calls `onClose`. */
export function BottomSheet({ visible = true, ...props }: SheetPanelProps & { visible?: boolean }): ReactElement | null {
  const sheetId = useId();
  if (!visible) return null;
  return (
    <Layer onClose={props.onClose}>
      <SheetPanel {...props} sheetId={sheetId} />
    </Layer>
  );
}
