import { PortalProvider } from '@gorhom/portal';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportSheetHost } from '../components/safety/ReportSheetHost';
import { useTheme } from '../contexts/ThemeContext';
import { useOutboxRecovery } from '../hooks/useMessages';
import { useInterruptedPickerRecovery } from '../hooks/usePhotoPicker';
import { usePickupReminders } from '../hooks/usePickupReminders';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { useUpdateInvalidation } from '../hooks/useUpdates';
import { useSignInCleanup, useSignInResumption } from '../hooks/useSignInFlow';
import { AdminReportsScreen } from '../screens/AdminReportsScreen';
import { AlertsScreen } from '../screens/AlertsScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsersScreen';
import { CreateProfileScreen } from '../screens/CreateProfileScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { GiveScreen } from '../screens/GiveScreen';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { JourneyScreen } from '../screens/JourneyScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { PolicyScreen } from '../screens/PolicyScreen';
import { PostedScreen } from '../screens/PostedScreen';
import { RequestsScreen } from '../screens/RequestsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { ThreadScreen } from '../screens/ThreadScreen';
import { UpdatesScreen } from '../screens/UpdatesScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { useSessionStore } from '../stores/sessionStore';
import { closeOpenSheets, useHasOpenSheet } from '../stores/sheetStore';
import { TabNavigator } from './TabNavigator';
import { useLinkingOptions } from './useLinkingOptions';

const Stack = createNativeStackNavigator();

// A native modal would cover the sheets and toasts, which render in the root view.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' };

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
  return null;
}

export function RootNavigator() {
  const theme = useTheme();
  const linkingOptions = useLinkingOptions();
  const hasOpenSheet = useHasOpenSheet();
  const hasSeenWelcome = useSessionStore((session) => session.hasSeenWelcome);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={buildNavigationTheme(theme)}
      linking={linkingOptions}
      onReady={() => setIsReady(true)}
    >
      <StatusBar style="light" />
      <PortalProvider>
        <View aria-hidden={hasOpenSheet} style={styles.screens}>
          <Stack.Navigator
            initialRouteName={hasSeenWelcome ? 'Tabs' : 'Welcome'}
            screenOptions={{ headerShown: false }}
            screenListeners={{ blur: closeOpenSheets }}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="Journey" component={JourneyScreen} />
            <Stack.Screen name="Give" component={GiveScreen} options={SLIDE_UP_OPTIONS} />
            <Stack.Screen name="Posted" component={PostedScreen} options={{ animation: 'fade' }} />
            <Stack.Screen name="Requests" component={RequestsScreen} />
            <Stack.Screen name="Thread" component={ThreadScreen} />
            <Stack.Screen name="Updates" component={UpdatesScreen} />
            <Stack.Screen name="Alerts" component={AlertsScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} options={SLIDE_UP_OPTIONS} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
            <Stack.Screen name="ProfileSetup" component={CreateProfileScreen} />
            <Stack.Screen name="EditProfile" component={EditProfileScreen} />
            <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
            <Stack.Screen name="AdminReports" component={AdminReportsScreen} />
            <Stack.Screen name="Policy" component={PolicyScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </Stack.Navigator>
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
