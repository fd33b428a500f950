import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportSheetHost } from '../components/safety/ReportSheetHost';
import { useTheme } from '../contexts/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useDisabledReason } from '../hooks/useAvailability';
import { useOutboxRecovery } from '../hooks/useMessages';
import { useInterruptedPickerRecovery } from '../hooks/usePhotoPicker';
import { usePickupReminders } from '../hooks/usePickupReminders';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { useUpdateInvalidation } from '../hooks/useUpdates';
import { useSignInCleanup, useSignInResumption } from '../hooks/useSignInFlow';
import { useHasOpenSheet } from '../stores/sheetStore';
import { ScreenStack } from './ScreenStack';
import { useLinkingOptions } from './useLinkingOptions';

function buildNavigationTheme({ isDark, colors }) {
  const { primary, background, surface, text, border } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary, background, card: surface, text, border },
  };
}

/** Runs the effects that belong to no screen. They may navigate, so it mounts once navigation is ready. */
function BackgroundEffects() {
  usePushNotifications();
  useUpdateInvalidation();
  usePickupReminders();
  useOutboxRecovery();
  useSignInResumption();
  useSignInCleanup();
  useInterruptedPickerRecovery();
  // Several mounted screens have a `StatusBanner`, so its change is announced once, here.
  useAnnouncement(useDisabledReason());
  return null;
}

export function NavigationRoot() {
  const theme = useTheme();
  const linkingOptions = useLinkingOptions();
  const hasOpenSheet = useHasOpenSheet();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={buildNavigationTheme(theme)}
      linking={linkingOptions}
      onReady={() => setIsReady(true)}
    >
      <StatusBar style="light" />
      <PortalProvider>
        {/* A collapsable view would reattach the native stack at each change of `aria-hidden`. */}
        <View collapsable={false} aria-hidden={hasOpenSheet} style={styles.screens}>
          <ScreenStack />
        </View>
        <ReportSheetHost />
        {isReady && <BackgroundEffects />}
      </PortalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
