import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import appIcon from '../../assets/icon.png';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Stack';
import { themedStyles } from '../../contexts/appearance';
import { RADIUS, READABLE, SPACE } from '../../utils/designTokens';

interface GatePageProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The frame of the screens that come before the tabs. */
export function SignedOutPage({ title, message, children }: GatePageProps): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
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
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.ground },
  content: { ...READABLE, maxWidth: 480, flexGrow: 1, justifyContent: 'center', gap: SPACE.md, padding: SPACE.md },
  head: { paddingVertical: SPACE.sm },
  icon: { width: 64, height: 64, alignSelf: 'center', marginBottom: SPACE.xs, borderRadius: RADIUS.panel },
}));
