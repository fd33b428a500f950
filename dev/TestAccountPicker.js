import { create } from 'zustand';

import { Button } from '../components/common/Button';
import { MenuRow } from '../components/common/MenuRow';
import { ThemedText } from '../components/common/ThemedText';
import { Dialog } from '../components/overlays/Dialog';
import { SEED_ACCOUNTS } from './seed/families.mjs';

const usePickerStore = create(() => ({ resolveAccount: null }));

/** Opens the picker and resolves to the chosen `{ email, firstName? }`, or to null if cancelled. */
export function selectTestAccount() {
  return new Promise((resolveAccount) => usePickerStore.setState({ resolveAccount }));
}

/** Stands in for the account choosers of Apple and Google. */
export function TestAccountPicker() {
  const resolveAccount = usePickerStore((state) => state.resolveAccount);
  if (!resolveAccount) return null;

  function closePicker(account) {
    usePickerStore.setState({ resolveAccount: null });
    resolveAccount(account);
  }

  return (
    <Dialog onClose={() => closePicker(null)}>
      <ThemedText role="heading" variant="section">
        Choose a test account
      </ThemedText>
      {SEED_ACCOUNTS.map((account) => (
        <MenuRow
          key={account.email}
          icon="person"
          label={account.firstName}
          description={account.summary}
          onPress={() => closePicker(account)}
        />
      ))}
      <MenuRow
        icon="person-add"
        label="A new family"
        description="Starts at Profile setup"
        onPress={() => closePicker({ email: `family-${Date.now()}@example.com` })}
      />
      <Button label="Cancel" variant="plain" onPress={() => closePicker(null)} />
    </Dialog>
  );
}
