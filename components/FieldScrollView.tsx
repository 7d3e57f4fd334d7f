import { useImperativeHandle, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import { Platform, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { SPACE } from '../utils/designTokens';
import { focusedField } from './internal/focusedField';

/** Room for the label above a field, and for its error below. */
const MARGIN = SPACE.xl;

export interface FieldScrollHandle {
  scrollToEnd: () => void;
}

/**
 * Keeps the field being typed in within view, which iOS does not do for a multi-line one. KeyboardAwareScrollView
 * measures a field once, before the keyboard comes, so it would scroll too far in a sheet, which the keyboard also lifts.
 */
export function FieldScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<FieldScrollHandle> }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  // Not animated: on a phone, a tap on a view that is still scrolling only stops it.
  useImperativeHandle(ref, () => ({ scrollToEnd: () => scroller.current?.scrollToEnd({ animated: false }) }));

  const revealField = (): void => {
    if (!content.current) return;
    // A field that is not in this view cannot be measured against it, and is left alone.
    focusedField()?.measureLayout(content.current, (_left, fieldTop, _width, fieldHeight) => {
      const { top, height } = viewport.current;
      const y = Math.max(0, Math.min(top, fieldTop - MARGIN), fieldTop + fieldHeight + MARGIN - height);
      if (y !== top) scroller.current?.scrollTo({ y, animated: false });
    });
  };
  const onPhones: ScrollViewProps = {
    onFocus: revealField,
    onContentSizeChange: revealField,
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
      revealField();
    },
  };
  return (
    <ScrollView
      {...props}
      {...(Platform.OS !== 'web' && onPhones)}
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      onScroll={({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y)}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
    />
  );
}
