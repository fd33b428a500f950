import { useNavigation } from '@react-navigation/native';

import { useSignOut } from '../../hooks/useAccount';
import { Button } from '../common/Button';
import { EmptyState } from '../feedback/EmptyState';

/** Asks before a sign-in link for `linkEmail` ends the session of `accountEmail`. */
export function AccountSwitchPrompt({ accountEmail, linkEmail }) {
  const navigation = useNavigation();
  const signOut = useSignOut();
  return (
    <EmptyState
      illustration="locked"
      title="This link is for another account"
      message={`You’re signed in as ${accountEmail}. Switching to ${linkEmail} signs you out and removes your unsent drafts.`}
    >
      <Button
        label="Stay signed in"
        disabled={signOut.isPending}
        onPress={() => navigation.goBack()}
      />
      <Button
        label="Switch accounts"
        variant="outlined"
        isBusy={signOut.isPending}
        onPress={() => signOut.mutate()}
      />
    </EmptyState>
  );
}
