import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useUserId } from '../hooks/useSession';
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
import { closeOpenSheets } from '../stores/sheetStore';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// A native modal would cover the sheets and toasts, which render in the root view.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' };
const FADE_OPTIONS = { animation: 'fade' };

export function ScreenStack() {
  const userId = useUserId();
  const hasSeenWelcome = useSessionStore((session) => session.hasSeenWelcome);

  return (
    <Stack.Navigator
      initialRouteName={hasSeenWelcome ? 'Tabs' : 'Welcome'}
      screenOptions={{ headerShown: false }}
      screenListeners={{ blur: closeOpenSheets }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={FADE_OPTIONS} />
      <Stack.Screen name="Journey" component={JourneyScreen} />
      <Stack.Screen name="Policy" component={PolicyScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={SLIDE_UP_OPTIONS} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="ProfileSetup" component={CreateProfileScreen} />
      {/* These screens hold one account's state. A new `navigationKey` removes them. */}
      <Stack.Group navigationKey={userId ?? 'guest'}>
        <Stack.Screen name="Give" component={GiveScreen} options={SLIDE_UP_OPTIONS} />
        <Stack.Screen name="Posted" component={PostedScreen} options={FADE_OPTIONS} />
        <Stack.Screen name="Requests" component={RequestsScreen} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen name="Updates" component={UpdatesScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="AdminReports" component={AdminReportsScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
