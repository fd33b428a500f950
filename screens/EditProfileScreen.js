import { getUserPoint } from '@porchling/functions/domain/distance';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ProfileForm } from '../components/profile/ProfileForm';
import { useProfile } from '../hooks/useProfile';
import { useProfileForm } from '../hooks/useProfileForm';
import { requestConfirmation } from '../stores/dialogStore';
import { showToast } from '../utils/toasts';

const DISCARD_DIALOG = {
  icon: 'create-outline',
  title: 'Discard your changes?',
  message: 'Your profile will stay as it was.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

function ProfileEditor({ profile }) {
  const navigation = useNavigation();
  const { firstName, neighborhoodName, radiusMi } = profile;
  const form = useProfileForm({ firstName, neighborhoodName, radiusMi, ...getUserPoint(profile) });
  const { isDirty, isSubmitSuccessful } = form.formState;

  usePreventRemove(isDirty && !isSubmitSuccessful, async ({ data: { action } }) => {
    if (await requestConfirmation(DISCARD_DIALOG)) navigation.dispatch(action);
  });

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
