import { createHash } from 'node:crypto';

import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { render } from '@testing-library/react-native';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  signInAsync,
} from 'expo-apple-authentication';
import { digestStringAsync } from 'expo-crypto';
import { Platform } from 'react-native';

import { createAppleCredentialProvider } from '../../../api/appleCredentialProvider';
import { createGoogleCredentialProvider } from '../../../api/googleCredentialProvider';

jest.mock('expo-apple-authentication');
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
  digestStringAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isCancelledResponse: (response) => response.type === 'cancelled',
}));

function computeDigest(algorithm, text) {
  return createHash(algorithm).update(text).digest('hex');
}

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

afterEach(() => jest.restoreAllMocks());

describe('Apple', () => {
  function createProvider({ platform = 'ios', givenName = 'Maya', revocationStatus = 200 } = {}) {
    jest.replaceProperty(Platform, 'OS', platform);
    jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(new Response('{}', { status: revocationStatus }));
    digestStringAsync.mockImplementation(async (algorithm, text) => computeDigest(algorithm, text));
    signInAsync.mockResolvedValue({
      identityToken: 'apple-id-token',
      authorizationCode: 'apple-code',
      fullName: { givenName },
    });
    const auth = {
      config: { apiScheme: 'https', apiHost: 'auth.example', apiKey: 'api-key' },
      currentUser: { getIdToken: async () => 'firebase-id-token' },
    };
    return createAppleCredentialProvider({ auth, bundleId: 'app.porchling' });
  }

  test('the provider is null on Android', () => {
    expect(createProvider({ platform: 'android' })).toBeNull();
  });

  test('getCredential wraps the identity token in a Firebase credential', async () => {
    const { credential } = await createProvider().getCredential();

    expect(credential.toJSON()).toMatchObject({
      providerId: 'apple.com',
      idToken: 'apple-id-token',
    });
  });

  test.each(['Maya', null])('getCredential returns the given name %p', async (givenName) => {
    const { firstName } = await createProvider({ givenName }).getCredential();

    expect(firstName).toBe(givenName);
  });

  test('Apple receives the SHA-256 hash of the nonce that Firebase receives', async () => {
    const { credential } = await createProvider().getCredential();

    const [{ nonce }] = signInAsync.mock.lastCall;
    expect(nonce).toBe(computeDigest('sha256', credential.toJSON().nonce));
  });

  test('each sign-in uses a new nonce', async () => {
    const provider = createProvider();

    await provider.getCredential();
    await provider.getCredential();

    expect(new Set(signInAsync.mock.calls.map(([{ nonce }]) => nonce)).size).toBe(2);
  });

  test('getCredential returns null when the user cancels', async () => {
    const provider = createProvider();
    signInAsync.mockRejectedValue(createNativeError('ERR_REQUEST_CANCELED'));

    expect(await provider.getCredential()).toBeNull();
  });

  test('getCredential rejects on any other failure', async () => {
    const provider = createProvider();
    signInAsync.mockRejectedValue(createNativeError('ERR_REQUEST_FAILED'));

    await expect(provider.getCredential()).rejects.toThrow('ERR_REQUEST_FAILED');
  });

  test('revokeAccess sends a new authorization code to the revocation endpoint', async () => {
    expect(await createProvider().revokeAccess()).toBe(true);

    const [url, { headers, body }] = fetch.mock.lastCall;
    expect(url).toBe('https://auth.example/v2/accounts:revokeToken?key=api-key');
    expect(headers['X-Ios-Bundle-Identifier']).toBe('app.porchling');
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken: 'firebase-id-token',
    });
  });

  test('revokeAccess returns false and sends nothing when the user cancels', async () => {
    const provider = createProvider();
    signInAsync.mockRejectedValue(createNativeError('ERR_REQUEST_CANCELED'));

    expect(await provider.revokeAccess()).toBe(false);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('revokeAccess rejects when Firebase refuses the code', async () => {
    const provider = createProvider({ revocationStatus: 400 });

    await expect(provider.revokeAccess()).rejects.toThrow('status 400');
  });

  test.each([
    { isDark: false, styleName: 'BLACK' },
    { isDark: true, styleName: 'WHITE' },
  ])(
    'SignInButton is the official $styleName button when isDark is $isDark',
    ({ isDark, styleName }) => {
      const { SignInButton } = createProvider();
      const onPress = jest.fn();

      render(<SignInButton onPress={onPress} isDark={isDark} style={[{ height: 52 }]} />);

      const [props] = AppleAuthenticationButton.mock.lastCall;
      expect(props).toMatchObject({
        buttonStyle: AppleAuthenticationButtonStyle[styleName],
        cornerRadius: 26,
        onPress,
      });
    },
  );
});

describe('Google', () => {
  const CLIENT_IDS = { webClientId: 'web-client', iosClientId: 'ios-client' };

  function createProvider() {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'google-id-token', user: { givenName: 'Maya' } },
    });
    return createGoogleCredentialProvider(CLIENT_IDS);
  }

  test('the library is configured with both client ids', () => {
    createProvider();

    expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
  });

  test('getCredential returns a Firebase credential and the given name', async () => {
    expect(await createProvider().getCredential()).toMatchObject({
      credential: { providerId: 'google.com', idToken: 'google-id-token' },
      firstName: 'Maya',
    });
  });

  test("getCredential ends Google's own session", async () => {
    await createProvider().getCredential();

    expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
  });

  test('getCredential returns null when the user cancels', async () => {
    const provider = createProvider();
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await provider.getCredential()).toBeNull();
  });

  test('getCredential rejects without Google Play services', async () => {
    GoogleSignin.hasPlayServices.mockRejectedValueOnce(
      createNativeError('PLAY_SERVICES_NOT_AVAILABLE'),
    );

    await expect(createProvider().getCredential()).rejects.toThrow('PLAY_SERVICES_NOT_AVAILABLE');
  });
});
