// In a browser, the gesture library measures and tracks every touch on a row, which took a tenth of the time that a tap may.
import { useRef, type CSSProperties, type PointerEvent, type ReactElement } from 'react';
import { ACTS_AT, offsetAfter, RETURN_MS, SCROLLS_AT, sideOf, STARTS_AT, type SlidingProps } from './slidingProps';

type RowEvent = PointerEvent<HTMLElement>;

// Positioned, so that it is painted over what a pull uncovers.
const STYLE: CSSProperties = { position: 'relative', touchAction: 'pan-y' };

export function Sliding({ enabled, onPull, onSwipe, children }: SlidingProps): ReactElement {
  const drag = useRef<{ x: number; y: number; hasStarted: boolean } | null>(null);

  function follow({ clientX, clientY, buttons, currentTarget: row, pointerId, isPrimary }: RowEvent): void {
    if (!drag.current || !buttons || !isPrimary) return;
    const travel = clientX - drag.current.x;
    if (!drag.current.hasStarted) {
      if (Math.abs(clientY - drag.current.y) > SCROLLS_AT) drag.current = null;
      if (!drag.current || Math.abs(travel) < STARTS_AT) return;
      drag.current.hasStarted = true;
      row.setPointerCapture(pointerId);
    }
    onPull(sideOf(travel));
    row.style.translate = `${offsetAfter(travel)}px`;
  }

  function letGo({ type, clientX, currentTarget: row, isPrimary }: RowEvent): void {
    if (!isPrimary) return;
    const ended = drag.current;
    drag.current = null;
    if (!ended?.hasStarted) return;
    if (type === 'pointerup' && Math.abs(clientX - ended.x) >= ACTS_AT) onSwipe(sideOf(clientX - ended.x));
    row.animate({ translate: [row.style.translate, '0px'] }, RETURN_MS).onfinish = () => onPull(null);
    row.style.translate = '';
  }

  function grab({ clientX: x, clientY: y, isPrimary }: RowEvent): void {
    if (isPrimary) drag.current = enabled ? { x, y, hasStarted: false } : null;
  }

  return (
    <div style={STYLE} onPointerDown={grab} onPointerMove={follow} onPointerUp={letGo} onPointerCancel={letGo}>
      {children}
    </div>
  );
}
