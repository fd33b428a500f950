import { Button } from '../components/common/Button';
import { MenuRow } from '../components/common/MenuRow';
import { Banner } from '../components/feedback/Banner';
import { FieldError } from '../components/forms/FieldFrame';
import { FooterBar } from '../components/layout/FooterBar';
import { GradientHeader } from '../components/layout/GradientHeader';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ScrollBody } from '../components/layout/ScrollBody';
import { TitledCard } from '../components/profile/TitledCard';
import { useAccountEmail, useDeleteAccount } from '../hooks/useAccount';
import { useOfflineReason } from '../hooks/useAvailability';
import { requestConfirmation } from '../stores/dialogStore';
import { getErrorMessage } from '../utils/errors';
import { showToast } from '../utils/toasts';

const CONSEQUENCES = [
  {
    icon: 'home-outline',
    label: 'Open pickups are cancelled',
    description: 'We tell the other family, and erase the pickup spot.',
  },
  {
    icon: 'trash-outline',
    label: 'What you shared is removed',
    description: 'Your profile, listings, photos, requests, messages, alerts and blocks.',
  },
  {
    icon: 'person-outline',
    label: 'You become “a neighbor”',
    description: 'Journeys keep the month that an item was with you, and nothing else.',
  },
];

const CONFIRMATION_DIALOG = {
  icon: 'trash-outline',
  title: 'Delete your account?',
  message: 'Your profile, listings and messages will be gone for good.',
  confirmLabel: 'Yes, delete it',
  cancelLabel: 'Keep my account',
  isDestructive: true,
};

export function DeleteAccountScreen({ navigation }) {
  const offlineReason = useOfflineReason();
  const email = useAccountEmail();
  const deletion = useDeleteAccount({
    onSuccess(isDeleted) {
      if (isDeleted) showToast('Your account has been deleted.');
    },
  });

  async function confirmDeletion() {
    if (await requestConfirmation(CONFIRMATION_DIALOG)) deletion.mutate();
  }

  const footer = (
    <FooterBar hint={offlineReason}>
      <FieldError message={deletion.error && getErrorMessage(deletion.error)} />
      <Button
        label="Delete my account"
        variant="danger"
        disabledReason={offlineReason}
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </FooterBar>
  );

  return (
    <ScreenFrame>
      <GradientHeader title="Delete account" overline={email} exitType="back" />
      <ScrollBody footer={footer}>
        <Banner icon="warning-outline" message="This happens right away and can’t be undone." />
        <TitledCard title="What happens">
          {CONSEQUENCES.map((consequence) => (
            <MenuRow key={consequence.label} {...consequence} trailing={null} />
          ))}
        </TitledCard>
        <Button
          label="See exactly what stays"
          variant="plain"
          onPress={() => navigation.navigate('Policy', { policyId: 'delete-account' })}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
