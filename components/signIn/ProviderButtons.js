import { useWindowDimensions } from 'react-native';

import { SIZES } from '../../constants/theme';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useProviderSignIn } from '../../hooks/useSignIn';
import { getErrorMessage } from '../../utils/errors';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { ErrorBanner } from '../feedback/Banner';

/** Apple's button sizes its label from its height, and keeps it on one line. */
const MAX_APPLE_BUTTON_SCALE = 1.4;

/** Apple's own button has no busy state, so a regular button replaces it while `isBusy`. */
function AppleButton({ isBusy, onPress }) {
  const { SignInButton } = useAdapters().appleCredentialProvider;
  const { isDark } = useTheme();
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_APPLE_BUTTON_SCALE);
  if (isBusy) return <Button label="Continue with Apple" variant="surface" isBusy />;
  return (
    <SignInButton isDark={isDark} onPress={onPress} style={{ height: SIZES.button * scale }} />
  );
}

export function ProviderButtons() {
  const { appleCredentialProvider, googleCredentialProvider } = useAdapters();
  const { mutate: signIn, isPending, variables, error } = useProviderSignIn();

  function getButtonProps(credentialProvider) {
    return {
      isBusy: isPending && variables === credentialProvider,
      onPress() {
        if (!isPending) signIn(credentialProvider);
      },
    };
  }

  return (
    <Column>
      <ErrorBanner message={error && getErrorMessage(error)} />
      {appleCredentialProvider && <AppleButton {...getButtonProps(appleCredentialProvider)} />}
      <Button
        label="Continue with Google"
        icon="logo-google"
        variant="surface"
        {...getButtonProps(googleCredentialProvider)}
      />
    </Column>
  );
}
