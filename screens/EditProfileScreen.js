import { getUserPoint } from '@porchling/functions/domain/distance';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ProfileForm } from '../components/profile/ProfileForm';
import { useProfile } from '../hooks/useProfile';
import { useProfileForm } from '../hooks/useProfileForm';
import { showToast } from '../utils/toasts';

function ProfileEditor({ profile }) {
  const navigation = useNavigation();
  const { firstName, neighborhoodName, radiusMi } = profile;
  const form = useProfileForm({ firstName, neighborhoodName, radiusMi, ...getUserPoint(profile) });
  const { isSubmitSuccessful } = form.formState;

  useEffect(() => {
    if (!isSubmitSuccessful) return;
    showToast('Your profile is saved.');
    navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  return <ProfileForm form={form} submitLabel="Save" />;
}

export function EditProfileScreen() {
  const { data: profile } = useProfile();
  return (
    <ScreenFrame>
      <GradientHeader title="Edit profile" exitType="back" />
      {profile && <ProfileEditor profile={profile} />}
    </ScreenFrame>
  );
}
