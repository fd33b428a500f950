import { useNavigation } from '@react-navigation/native';

import { useAccountEmail, useSignOut } from '../../hooks/useAccount';
import { requestConfirmation } from '../../stores/dialogStore';
import { MenuRow } from '../common/MenuRow';
import { TitledCard } from './TitledCard';

const SIGN_OUT_DIALOG = {
  icon: 'log-out-outline',
  title: 'Sign out of Porchling?',
  message:
    'Unsent drafts are removed from this phone, and its notifications stop. Your listings and chats stay.',
  confirmLabel: 'Yes, sign out',
};

export function AccountCard() {
  const navigation = useNavigation();
  const email = useAccountEmail();
  const signOut = useSignOut();

  async function confirmSignOut() {
    if (await requestConfirmation(SIGN_OUT_DIALOG)) signOut.mutate();
  }

  return (
    <TitledCard title="Account">
      <MenuRow
        icon="log-out-outline"
        label="Sign out"
        description={signOut.isPending ? 'Signing out…' : email}
        trailing={null}
        disabled={signOut.isPending}
        onPress={confirmSignOut}
      />
      <MenuRow
        isDestructive
        icon="trash-outline"
        label="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </TitledCard>
  );
}
