import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import appIcon from '../../assets/icon.png';
import { AppText } from '../../components/AppText';
import { FieldScrollView } from '../../components/FieldScrollView';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { Column } from '../../components/Stack';
import { themedStyles } from '../../contexts/appearance';
import { RADIUS, READABLE, SPACE } from '../../utils/designTokens';

interface SignedOutPageProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The frame of the screens that come before the tabs. */
export function SignedOutPage({ title, message, children }: SignedOutPageProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoider bottomInset={bottom} style={styles.page}>
      <SafeAreaView style={styles.page}>
        <FieldScrollView contentContainerStyle={styles.content}>
          <Column style={styles.head}>
            <Image source={appIcon} accessibilityLabel="" style={styles.icon} />
            <AppText variant="figure" heading={1} centered>
              {title}
            </AppText>
            {!!message && (
              <AppText color="muted" centered>
                {message}
              </AppText>
            )}
          </Column>
          {children}
        </FieldScrollView>
      </SafeAreaView>
    </KeyboardAvoider>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.ground },
  content: { ...READABLE, maxWidth: 480, flexGrow: 1, justifyContent: 'center', gap: SPACE.md, padding: SPACE.md },
  head: { paddingVertical: SPACE.sm },
  icon: { width: 64, height: 64, alignSelf: 'center', marginBottom: SPACE.xs, borderRadius: RADIUS.panel },
}));
