import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONTS } from './components/common/Icon';
import { CrashBoundary } from './components/feedback/CrashBoundary';
import { ConfirmationHost } from './components/overlays/ConfirmationHost';
import { ToastHost } from './components/overlays/ToastHost';
import { AdaptersContext, useAdapters } from './contexts/AdaptersContext';
import { QueryProvider } from './contexts/QueryProvider';
import { ThemeProvider } from './contexts/ThemeContext';
import { useSessionRestoration } from './hooks/useSession';
import { NavigationRoot } from './navigation/NavigationRoot';

SplashScreen.preventAutoHideAsync();

function AppContent() {
  const { crashReporter } = useAdapters();
  const isSessionRestored = useSessionRestoration();
  const [areFontsLoaded, fontError] = useFonts(ICON_FONTS);
  const isReady = isSessionRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  useEffect(() => {
    if (fontError) crashReporter.captureException(fontError);
  }, [crashReporter, fontError]);

  if (!isReady) return null;
  return (
    <CrashBoundary onError={crashReporter.captureException}>
      <NavigationRoot />
      <ConfirmationHost />
      <ToastHost />
    </CrashBoundary>
  );
}

/** `adapters` holds everything that reaches a service or a device; see docs/architecture.md. */
export default function App({ adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <QueryProvider>
                <AppContent />
              </QueryProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
