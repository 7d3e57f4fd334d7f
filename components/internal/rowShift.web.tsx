import { useLayoutEffect, useRef, type ReactElement, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

let sliding = false;

export function slideRows(): void {
  sliding = !matchMedia('(prefers-reduced-motion: reduce)').matches;
  requestAnimationFrame(() => (sliding = false));
}

interface CellProps extends ViewProps {
  ref: RefObject<View & HTMLElement>;
  style: { top: number };
  index: number;
}

/** The browser has no LayoutAnimation, so a cell that has moved slides from where it was. */
export function ShiftingCell({ index: _index, ...props }: CellProps): ReactElement {
  const { ref, style } = props;
  const lastTop = useRef(style.top);
  useLayoutEffect(() => {
    const distance = lastTop.current - style.top;
    lastTop.current = style.top;
    if (sliding && distance) ref.current.animate({ translate: [`0 ${distance}px`, '0 0'] }, { duration: 200, easing: 'ease-out' });
  }, [ref, style.top]);
  return <View {...props} />;
}
