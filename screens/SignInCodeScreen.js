import { Button } from '../components/common/Button';
import { Card } from '../components/common/Card';
import { Column, Row } from '../components/common/Flex';
import { ThemedText } from '../components/common/ThemedText';
import { Illustration } from '../components/feedback/Illustration';
import { StatusBanner } from '../components/feedback/StatusBanner';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { AccountSwitchPrompt } from '../components/signIn/AccountSwitchPrompt';
import { CodeForm } from '../components/signIn/CodeForm';
import { SignInBody } from '../components/signIn/SignInBody';
import { SignInProgress } from '../components/signIn/SignInProgress';
import { SIZES } from '../constants/theme';
import { useAccountEmail } from '../hooks/useAccount';
import { useUserId } from '../hooks/useSession';
import { useSignInFlow } from '../hooks/useSignInFlow';

/** `route.params.code` is present when the emailed link opened the screen. */
export function SignInCodeScreen({ navigation, route }) {
  const { email, code } = route.params;
  const userId = useUserId();
  const accountEmail = useAccountEmail();
  useSignInFlow({ isPaused: accountEmail !== email });

  function renderContent() {
    if (accountEmail && accountEmail !== email) {
      return <AccountSwitchPrompt accountEmail={accountEmail} linkEmail={email} />;
    }
    if (userId) return <SignInProgress />;
    return (
      <>
        <StatusBanner offlineMessage="You’re offline. Reconnect to sign in." />
        <Card>
          <Row>
            <Illustration name="loveLetter" maxSize={SIZES.thumbnail} />
            <Column fills gap="xxs">
              <ThemedText color="secondaryText">
                Tap the link or enter the code we sent to
              </ThemedText>
              <ThemedText variant="label">{email}</ThemedText>
            </Column>
          </Row>
        </Card>
        <CodeForm key={`${email} ${code}`} email={email} initialCode={code} />
        <Button
          label="Use a different address"
          variant="plain"
          onPress={() => navigation.popTo('SignIn')}
        />
      </>
    );
  }

  return (
    <ScreenFrame>
      <GradientHeader title={code ? 'Sign in' : 'Check your email'} exitType="back" />
      <SignInBody>{renderContent()}</SignInBody>
    </ScreenFrame>
  );
}
