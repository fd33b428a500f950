import { OAuthProvider } from 'firebase/auth';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { RADII, SPACING } from '../../constants/theme';
import { buildUnsignedIdToken } from '../emulators/unsignedIdToken.mjs';

function FakeAppleButton({ onPress, isDark, style }) {
  const color = isDark ? 'onPastel' : 'onPrimary';
  const backgroundColor = isDark ? 'white' : 'black';
  return (
    <Touchable
      label="Continue with Apple"
      onPress={onPress}
      style={[styles.appleButton, { backgroundColor }, style]}
    >
      <Icon name="logo-apple" color={color} />
      <ThemedText variant="cardTitle" color={color} allowFontScaling={false}>
        Continue with Apple
      </ThemedText>
    </Touchable>
  );
}

/** `selectAccount()` resolves to `{ email, firstName? }`, or to null for a cancelled sign-in. */
function createFakeProvider(providerId, selectAccount) {
  return {
    async getCredential() {
      const account = await selectAccount();
      if (!account) return null;
      const idToken = buildUnsignedIdToken(account.email);
      return {
        credential: new OAuthProvider(providerId).credential({ idToken }),
        firstName: account.firstName ?? null,
      };
    },
  };
}

export function createFakeGoogleProvider(selectAccount) {
  return createFakeProvider('google.com', selectAccount);
}

export function createFakeAppleProvider(selectAccount) {
  return {
    ...createFakeProvider('apple.com', selectAccount),
    SignInButton: FakeAppleButton,
    revokeAccess: async () => true,
  };
}

const styles = StyleSheet.create({
  appleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
