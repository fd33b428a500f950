import { GoogleSignin, isCancelledResponse } from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider } from 'firebase/auth';

/** Returns the Google credential provider. Google issues an ID token only with `webClientId`. */
export function createGoogleCredentialProvider({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });

  return {
    /** Returns `{ credential, firstName }`, or null when the user cancels. */
    async getCredential() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (isCancelledResponse(response)) return null;
      // Firebase holds the session. Keeping Google's would skip the account chooser next time.
      await GoogleSignin.signOut();
      const { idToken, user } = response.data;
      return {
        credential: GoogleAuthProvider.credential(idToken),
        firstName: user.givenName ?? null,
      };
    },
  };
}
