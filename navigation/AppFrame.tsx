import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { usePalette } from '../contexts/appearance';
import { useRunningClock } from '../hooks/app/useClock';
import { ReminderHost } from '../screens/reminders/ReminderHost';
import { DARK } from '../utils/designTokens';
import { SessionGate } from './SessionGate';
import { SignedInTabs } from './SignedInTabs';

const KEEP_TITLE = { enabled: false };

export function AppFrame(): ReactElement {
  useRunningClock();
  const palette = usePalette();
  const theme = useMemo(() => {
    const base = palette === DARK ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palette.ground, card: palette.surface, primary: palette.primary } };
  }, [palette]);
  return (
    <NavigationContainer theme={theme} documentTitle={KEEP_TITLE}>
      <ReminderHost>
        <OverlayHost>
          <SessionGate>
            <SignedInTabs />
          </SessionGate>
        </OverlayHost>
      </ReminderHost>
    </NavigationContainer>
  );
}
