import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MessageHost } from './components/ui';
import { AdaptersContext, SessionContext } from './hooks/contexts';
import { useClockSettings } from './hooks/useClockSettings';
import { SessionRoot } from './navigation/SessionRoot';
import { createSessionManager } from './runtime/sessionManager';
import { appThemes } from './theme';

/** `adapters` wraps the native modules; see src/native/index.js. */
export function App({ adapters }) {
  const theme = appThemes[useColorScheme()] ?? appThemes.light;
  const [sessionManager] = useState(() => createSessionManager(adapters));
  const snapshot = useSyncExternalStore(sessionManager.subscribe, sessionManager.getSnapshot);
  const hasTimeZoneChanged = useClockSettings(adapters.locale);
  const session = useMemo(
    () => ({ ...sessionManager, ...snapshot, hasTimeZoneChanged }),
    [hasTimeZoneChanged, sessionManager, snapshot],
  );

  useEffect(() => {
    sessionManager.restoreSession();
    // Android can destroy the activity and mount the app again in the same process.
    return sessionManager.suspendSession;
  }, [sessionManager]);

  return (
    <AdaptersContext value={adapters}>
      <SessionContext value={session}>
        <SafeAreaProvider>
          <PaperProvider theme={theme.paper}>
            <StatusBar barStyle={theme.statusBarStyle} />
            <SessionRoot navigationTheme={theme.navigation} />
            <MessageHost />
          </PaperProvider>
        </SafeAreaProvider>
      </SessionContext>
    </AdaptersContext>
  );
}
