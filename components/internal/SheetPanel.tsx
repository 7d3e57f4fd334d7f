import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../contexts/appearance';
import { afterPaint } from '../../utils/afterPaint';
import { RADIUS, READABLE, SPACE } from '../../utils/designTokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Backdrop } from './Backdrop';
import { FieldScrollView, type FieldScrollHandle } from '../FieldScrollView';
import { KeyboardAvoider } from '../KeyboardAvoider';
import { LayerTitle } from './LayerTitle';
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

export function SheetPanel({ title, subtitle, onClose, children, footer, fixed, showsEnd }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { position, drag } = useSheetSlide(onClose);
  const scroller = useRef<FieldScrollHandle>(null);
  useEffect(() => (showsEnd ? afterPaint(() => scroller.current?.scrollToEnd()) : undefined), [showsEnd]);
  return (
    <KeyboardAvoider bottomInset={insets.bottom} style={[styles.frame, { paddingTop: insets.top + SPACE.lg }]}>
      <Backdrop onPress={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, fixed && styles.fill, { paddingBottom: insets.bottom }, position]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.grip} />
            <Row top style={styles.head}>
              <Column fill gap="none" style={styles.titles}>
                <LayerTitle title={title} numberOfLines={2} maxFontSizeMultiplier={1.5} />
                {!!subtitle && (
                  <AppText variant="detail" color="muted" numberOfLines={2}>
                    {subtitle}
                  </AppText>
                )}
              </Column>
              <IconButton icon="close" color="muted" label={t('close')} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        {fixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <FieldScrollView ref={scroller} contentContainerStyle={styles.content}>
            {children}
          </FieldScrollView>
        )}
        {!!footer && <Column style={styles.footer}>{footer}</Column>}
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
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 6,
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
    opacity: 0.5,
  },
  head: { padding: SPACE.sm, paddingTop: 0, paddingLeft: SPACE.md },
  titles: { paddingTop: SPACE.sm },
  content: { gap: SPACE.ms, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.ms, borderTopWidth: 1, borderColor: palette.line },
}));
