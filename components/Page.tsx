import { NavigationContext } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../contexts/appearance';
import { READABLE, SPACE } from '../utils/designTokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { FieldScrollView } from './FieldScrollView';
import { KeyboardAvoider } from './KeyboardAvoider';
import { usePullToRefresh } from './internal/usePullToRefresh';
import { Spinner } from './RemoteStatus';
import { Column, Row } from './Stack';

interface PageProps {
  title: string;
  children: ReactNode;
  /** At the right of the title. */
  actions?: ReactNode;
  /** Stays under the title: search and filters. */
  top?: ReactNode;
  /** Stays at the foot, above the keyboard: the main action. */
  footer?: ReactNode;
  /** The children fill the page and scroll by themselves, as a RecordList does. */
  fixed?: boolean;
  /** Shows a small spinner by the title while cached data is refreshed. */
  busy?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** The frame of every screen. */
export function Page({ title, children, actions, top, footer, fixed, busy, onRefresh }: PageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useContext(NavigationContext);
  const [hasBack] = useState(() => (navigation?.getState().index ?? 0) > 0);
  const { top: paddingTop, left: paddingLeft, right: paddingRight, bottom } = useSafeAreaInsets();
  // Inside the tabs, their bar keeps a page clear of the phone's home bar.
  const paddingBottom = navigation ? 0 : bottom;
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <KeyboardAvoider bottomInset={paddingBottom} style={[styles.page, { paddingTop, paddingLeft, paddingRight }]}>
      <Row gap="xs" style={[styles.bar, hasBack && styles.barWithBack]}>
        {hasBack && <IconButton icon="arrow-back" label={t('back')} onPress={() => navigation?.goBack()} />}
        <AppText variant="title" heading={1} numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.title}>
          {title}
        </AppText>
        {busy && <Spinner />}
        {actions}
      </Row>
      {!!top && <Column style={styles.top}>{top}</Column>}
      {fixed ? (
        <View style={styles.fixed}>{children}</View>
      ) : (
        <FieldScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
          {children}
        </FieldScrollView>
      )}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom }]}>
          <Column style={styles.footerContent}>{footer}</Column>
        </View>
      )}
    </KeyboardAvoider>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.ground },
  bar: { ...READABLE, minHeight: 56, paddingLeft: SPACE.md, paddingRight: SPACE.sm },
  barWithBack: { paddingLeft: SPACE.xs },
  title: { flex: 1 },
  top: { ...READABLE, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  fixed: { ...READABLE, flex: 1 },
  content: { ...READABLE, gap: SPACE.md, paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.lg },
  footer: { borderTopWidth: 1, borderColor: palette.divider, backgroundColor: palette.surface },
  footerContent: { ...READABLE, paddingHorizontal: SPACE.md, paddingVertical: SPACE.ms },
}));
