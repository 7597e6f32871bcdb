import { NavigationContainer } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider } from 'react-redux';

import { ScreenLayout } from '../components/ui';
import { getErrorMessage } from '../config/errorMessages';
import { useAdapters, useSession } from '../hooks/contexts';
import { RecoveryScreen } from '../screens/auth/RecoveryScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { selectPickerRoute } from '../store/device/deviceSlice';
import { hideStaleMessage } from '../utils/showMessage';
import { RootStack } from './RootStack';

function renderRecovery({ resetErrorBoundary }) {
  return (
    <RecoveryScreen
      message="Your drafts and unsent work are safe on this phone."
      onRetry={resetErrorBoundary}
    />
  );
}

/** Reopens the screen that was waiting for a photo when the system killed the app. */
function getInitialNavigationState(state) {
  const route = selectPickerRoute(state);
  return route
    ? {
        routes: [
          { name: 'Main' },
          { ...route, params: { ...route.params, wasPickerInterrupted: true } },
        ],
      }
    : undefined;
}

/** Chooses what to show for the session's status. The store outlives a crashed screen. */
export function SessionRoot({ navigationTheme }) {
  const { status, runtime, restoreSession } = useSession();
  const { logger } = useAdapters();

  function handleRenderError(error) {
    logger.logError('Rendering', error);
    runtime.saveState();
  }

  if (status === 'loading') {
    return <ScreenLayout isPlain />;
  }
  if (status === 'failed') {
    return (
      <RecoveryScreen
        message={getErrorMessage({ code: 'storage_unavailable' })}
        onRetry={restoreSession}
      />
    );
  }
  if (status === 'signedOut') {
    return <SignInScreen />;
  }
  return (
    <StoreProvider store={runtime.store}>
      <ErrorBoundary fallbackRender={renderRecovery} onError={handleRenderError}>
        <NavigationContainer
          theme={navigationTheme}
          initialState={getInitialNavigationState(runtime.store.getState())}
          onStateChange={hideStaleMessage}
          documentTitle={{ enabled: false }}>
          <RootStack />
        </NavigationContainer>
      </ErrorBoundary>
    </StoreProvider>
  );
}
