import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { AppearanceProvider } from './components/shell/AppearanceProvider';
import { ErrorBoundary } from './components/shell/ErrorBoundary';
import { PreferencesProvider } from './components/shell/PreferencesProvider';
import { FONT_ASSETS } from './constants/fontAssets';
import { RuntimeContext } from './hooks/useRuntime';
import { NavigationRoot } from './navigation/NavigationRoot';
import { useRuntimeLoader } from './runtime/useRuntimeLoader';
import { RecoveryScreen } from './screens/RecoveryScreen';

/** Renders nothing, behind the splash screen, until the fonts and the runtime have loaded. */
export function AppContent({ services, onReady }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { runtime, error, retry } = useRuntimeLoader(services);

  useEffect(() => {
    if (error) {
      onReady({ error });
    }
  }, [error, onReady]);

  if (!areFontsLoaded && !fontError) {
    return null;
  }
  if (error) {
    return (
      <AppearanceProvider>
        <RecoveryScreen error={error} services={services} onRetry={retry} />
      </AppearanceProvider>
    );
  }
  if (!runtime) {
    return null;
  }

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <PreferencesProvider>
          <ErrorBoundary onError={runtime.actions.privacy.recordError}>
            <NavigationRoot onReady={(navigation) => onReady({ runtime, navigation })} />
          </ErrorBoundary>
        </PreferencesProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
