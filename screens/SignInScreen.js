import { StyleSheet } from 'react-native';

import { Divider } from '../components/common/Card';
import { Row } from '../components/common/Flex';
import { ThemedText } from '../components/common/ThemedText';
import { StatusBanner } from '../components/feedback/StatusBanner';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { EmailForm } from '../components/signIn/EmailForm';
import { ProviderButtons } from '../components/signIn/ProviderButtons';
import { SignInBody } from '../components/signIn/SignInBody';
import { SignInHeader } from '../components/signIn/SignInHeader';
import { SignInProgress } from '../components/signIn/SignInProgress';
import { SignInPrompt } from '../components/signIn/SignInPrompt';
import { TermsNotice } from '../components/signIn/TermsNotice';
import { useUserId } from '../hooks/useSession';
import { useSignInFlow } from '../hooks/useSignInFlow';

export function SignInScreen({ navigation }) {
  const userId = useUserId();
  useSignInFlow();

  return (
    <ScreenFrame>
      <SignInHeader />
      <SignInBody>
        {userId ? (
          <SignInProgress />
        ) : (
          <>
            <StatusBanner offlineMessage="You’re offline. Reconnect to sign in." />
            <SignInPrompt />
            <ProviderButtons />
            <Row>
              <Divider style={styles.divider} />
              <ThemedText variant="caption" color="secondaryText">
                or
              </ThemedText>
              <Divider style={styles.divider} />
            </Row>
            <EmailForm onCodeSent={(email) => navigation.navigate('SignInCode', { email })} />
            <TermsNotice />
          </>
        )}
      </SignInBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  divider: { flex: 1 },
});
