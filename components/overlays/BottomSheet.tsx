import { useContext, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../contexts/appearance';
import { RADIUS, READABLE, SPACE } from '../../utils/designTokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Backdrop } from '../internal/Backdrop';
import { SlideUp } from '../internal/SlideUp';
import { Column, Row } from '../Stack';
import { Layer, LayerIsOpen } from './Layer';

interface BottomSheetProps {
  visible?: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** Full height and unpadded; the children scroll by themselves, as a RecordList does. */
  fixed?: boolean;
}

function SheetPanel({ title, subtitle, onClose, children, footer, fixed }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useContext(LayerIsOpen);
  const scroller = useRef<ScrollView>(null);
  const wasScrolled = useRef(false);
  // A kept sheet opens at its top. Asking for that costs a layout, so only one that has ever been scrolled does.
  useLayoutEffect(() => {
    if (isOpen && wasScrolled.current) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isOpen]);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top + SPACE.lg }]}>
      <Backdrop onPress={onClose} />
      <SlideUp
        shown={isOpen}
        {...(isOpen && { role: 'dialog', 'aria-modal': true, 'aria-label': title })}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, fixed && styles.fill, { paddingBottom: insets.bottom }]}
      >
        <Row top style={styles.head}>
          <Column fill gap="none" style={styles.titles}>
            <AppText variant="title" heading={1} numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            {!!subtitle && (
              <AppText variant="detail" color="muted" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </Column>
          <IconButton icon="close" color="muted" label={t('close')} onPress={onClose} />
        </Row>
        {fixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            ref={scroller}
            onScroll={() => (wasScrolled.current = true)}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && <Column style={styles.footer}>{footer}</Column>}
      </SlideUp>
    </KeyboardAvoidingView>
  );
}

export function BottomSheet({ visible = true, ...props }: BottomSheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Layer onClose={props.onClose}>
      <SheetPanel {...props} />
    </Layer>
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
  head: { padding: SPACE.sm, paddingLeft: SPACE.md },
  titles: { paddingTop: SPACE.sm },
  content: { gap: SPACE.ms, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.ms, borderTopWidth: 1, borderColor: palette.line },
}));
