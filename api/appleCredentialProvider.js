import { SECOND_MS } from '@porchling/functions/domain/durations';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider } from 'firebase/auth';
import { Platform, StyleSheet } from 'react-native';

const PROVIDER_ID = 'apple.com';
const REVOCATION_TIMEOUT_MS = 20 * SECOND_MS;

/** Apple's own button, as a pill. `style` must set `height`: the native view has no intrinsic size. */
function SignInButton({ onPress, isDark, style }) {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      cornerRadius={StyleSheet.flatten(style).height / 2}
      onPress={onPress}
      style={style}
    />
  );
}

/** Shows Apple's sheet and returns its authorization, or null when the user cancels. */
async function requestAuthorization(options) {
  try {
    return await signInAsync(options);
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Returns `{ credential, firstName }`, or null. Apple sends the name on the first sign-in only. */
async function getCredential() {
  // Apple signs the hash into the token; Firebase accepts the token only with the raw value.
  const rawNonce = randomUUID();
  const authorization = await requestAuthorization({
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  if (!authorization) return null;
  const { identityToken, fullName } = authorization;
  return {
    credential: new OAuthProvider(PROVIDER_ID).credential({ idToken: identityToken, rawNonce }),
    firstName: fullName?.givenName ?? null,
  };
}

/**
 * Calls the REST endpoint as Firebase's iOS SDK does. The JavaScript SDK's `revokeAccessToken`
 * always sends `tokenType: "ACCESS_TOKEN"`, and a native sign-in yields only an authorization code.
 */
async function revokeAuthorizationCode({ auth, bundleId, authorizationCode }) {
  const { apiScheme, apiHost, apiKey } = auth.config;
  const response = await fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
    body: JSON.stringify({
      providerId: PROVIDER_ID,
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await auth.currentUser.getIdToken(),
    }),
    signal: AbortSignal.timeout(REVOCATION_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`accounts:revokeToken returned status ${response.status}`);
}

/** Returns the Apple credential provider on iOS, and null on Android. */
export function createAppleCredentialProvider({ auth, bundleId }) {
  if (Platform.OS !== 'ios') return null;

  return {
    SignInButton,
    getCredential,

    /** Revokes the Apple sign-in of `auth.currentUser`. Returns false when the user cancels. */
    async revokeAccess() {
      // An authorization code expires within minutes, so the one from sign-in cannot be reused.
      const authorization = await requestAuthorization({ requestedScopes: [] });
      if (!authorization) return false;
      const { authorizationCode } = authorization;
      await revokeAuthorizationCode({ auth, bundleId, authorizationCode });
      return true;
    },
  };
}
