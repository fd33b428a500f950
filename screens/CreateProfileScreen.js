import { DEFAULT_RADIUS_MI } from '@porchling/functions/domain/distance';

import { Button } from '../components/common/Button';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ProfileForm } from '../components/profile/ProfileForm';
import { TermsNotice } from '../components/signIn/TermsNotice';
import { useAccountEmail, useSignOut } from '../hooks/useAccount';
import { useBrowseOrigin } from '../hooks/useBrowseOrigin';
import { useProfileForm } from '../hooks/useProfileForm';
import { useSignInFlow } from '../hooks/useSignInFlow';
import { useSignInStore } from '../stores/signInStore';

export function CreateProfileScreen() {
  const email = useAccountEmail();
  const signOut = useSignOut();
  const origin = useBrowseOrigin();
  const providerFirstName = useSignInStore((state) => state.providerFirstName);
  const form = useProfileForm({
    firstName: providerFirstName ?? '',
    neighborhoodName: origin?.name ?? '',
    lat: origin?.lat,
    lng: origin?.lng,
    radiusMi: DEFAULT_RADIUS_MI,
  });
  useSignInFlow();

  return (
    <ScreenFrame>
      <GradientHeader title="Set up your profile" overline={email} exitType="close" />
      <ProfileForm form={form} submitLabel="Join Porchling">
        <TermsNotice />
        <Button
          label="Use a different account"
          variant="plain"
          isBusy={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      </ProfileForm>
    </ScreenFrame>
  );
}
