import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { TapShield } from './components/internal/TapShield';
import { PaletteContext } from './contexts/appearance';
import { ServicesProvider } from './contexts/ServicesContext';
import './locales/i18n';
import { AppFrame } from './navigation/AppFrame';
import { DARK, LIGHT } from './utils/designTokens';

export default function App(): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <SafeAreaProvider>
          <PaletteContext value={useColorScheme() === 'dark' ? DARK : LIGHT}>
            <StatusBar style="auto" />
            <CrashBoundary>
              <ServicesProvider>
                <AppFrame />
              </ServicesProvider>
            </CrashBoundary>
          </PaletteContext>
        </SafeAreaProvider>
      </KeyboardProvider>
      <TapShield />
    </GestureHandlerRootView>
  );
}
