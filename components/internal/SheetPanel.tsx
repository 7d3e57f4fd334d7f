import { Fragment, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../contexts/appearance';
import { afterPaint } from '../../utils/afterPaint';
import { RADIUS, READABLE, SPACE } from '../../utils/designTokens';
import { Column } from '../Stack';
import { useLatestCallback } from '../useLatestCallback';
import { Backdrop } from './Backdrop';
import { FieldScrollView, type FieldScrollHandle } from '../FieldScrollView';
import { KeyboardAvoider } from '../KeyboardAvoider';
import { SheetHead } from './SheetHead';
import { ToastClearance } from './ToastClearance';
import { useSheetSlide } from './useSheetSlide';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Full height and unpadded; the children scroll by themselves, as a RecordList does. */
  fixed?: boolean;
  /** On turning true, scrolls to the end, for fields that unfold there. */
  showsEnd?: boolean;
}

/** It stays up when one sheet gives way to the next. With a new `sheetId`, its content starts afresh. */
export function SheetPanel(props: SheetPanelProps & { sheetId: string }): ReactElement {
  const { sheetId, title, subtitle, onClose, children, footer, fixed, showsEnd } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const close = useLatestCallback(onClose);
  const { position, drag } = useSheetSlide(close);
  const scroller = useRef<FieldScrollHandle>(null);
  useEffect(() => (showsEnd ? afterPaint(() => scroller.current?.scrollToEnd()) : undefined), [showsEnd]);
  return (
    <KeyboardAvoider bottomInset={insets.bottom} style={[styles.frame, { paddingTop: insets.top + SPACE.lg }]}>
      <Backdrop onPress={close} />
      <ToastClearance />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, fixed && styles.fill, { paddingBottom: insets.bottom }, position]}
      >
        <SheetHead title={title} subtitle={subtitle} drag={drag} onClose={close} />
        <Fragment key={sheetId}>
          {fixed ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <FieldScrollView ref={scroller} contentContainerStyle={styles.content}>
              {children}
            </FieldScrollView>
          )}
          {!!footer && <Column style={styles.footer}>{footer}</Column>}
        </Fragment>
      </Animated.View>
    </KeyboardAvoider>
  );
}

const useStyles = themedStyles(palette => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...READABLE,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: palette.surface,
  },
  fill: { flex: 1 },
  content: { gap: SPACE.ms, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.ms, borderTopWidth: 1, borderColor: palette.divider },
}));
