import { zodResolver } from '@hookform/resolvers/zod';
import { TEXT_LIMITS } from '@porchling/functions/domain/limits';
import { pickupSpotSchema } from '@porchling/functions/domain/pickupSchema';
import { useForm, useWatch } from 'react-hook-form';

import { useDisabledReason, useOfflineReason } from '../../hooks/useAvailability';
import { useRemovePickupSpot, useSharePickupSpot } from '../../hooks/usePickups';
import { useLatestOwnPickupSpot } from '../../hooks/useThreads';
import { requestConfirmation } from '../../stores/dialogStore';
import { getTextDraft, saveTextDraft } from '../../stores/textDraftStore';
import { setSubmissionError } from '../../utils/formErrors';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { PrivacyNote } from '../common/PrivacyNote';
import { ErrorBanner } from '../feedback/Banner';
import { StatusBanner } from '../feedback/StatusBanner';
import { FormTextField } from '../forms/FormTextField';

const REMOVAL_DIALOG = {
  icon: 'location-outline',
  title: 'Remove the pickup spot?',
  message: 'The address and its note disappear from this chat for both of you.',
  confirmLabel: 'Yes, remove it',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

/** While the address is empty, offers the one that the user shared last. */
function LatestSpotChip({ control, onSelect }) {
  const latestSpot = useLatestOwnPickupSpot();
  const address = useWatch({ control, name: 'address' });
  if (!latestSpot || address) return null;
  return (
    <ChipGroup>
      <Chip icon="home-outline" label={`Use ${latestSpot}`} onPress={() => onSelect(latestSpot)} />
    </ChipGroup>
  );
}

export function PickupSpotForm({ thread, onDone }) {
  const { firstName } = thread.otherFamily;
  const addressKey = `pickupAddress.${thread.id}`;
  const noteKey = `pickupNote.${thread.id}`;
  const offlineReason = useOfflineReason();
  const disabledReason = useDisabledReason();
  const sharing = useSharePickupSpot();
  const removal = useRemovePickupSpot();
  const form = useForm({
    resolver: zodResolver(pickupSpotSchema),
    defaultValues: {
      threadId: thread.id,
      address: getTextDraft(addressKey) || (thread.pickupSpot ?? ''),
      note: getTextDraft(noteKey) || (thread.pickupNote ?? ''),
    },
  });

  function setAddress(address) {
    form.setValue('address', address, { shouldValidate: true });
    saveTextDraft(addressKey, address);
  }

  function finishEditing() {
    saveTextDraft(addressKey, '');
    saveTextDraft(noteKey, '');
    onDone();
  }

  async function confirmRemoval() {
    if (!(await requestConfirmation(REMOVAL_DIALOG))) return;
    removal.mutate({ threadId: thread.id }, { onSuccess: finishEditing });
  }

  const shareSpot = form.handleSubmit((payload) =>
    sharing.mutate(payload, {
      onSuccess: finishEditing,
      onError: (error) => setSubmissionError(form, error),
    }),
  );

  return (
    <>
      <LatestSpotChip control={form.control} onSelect={setAddress} />
      <FormTextField
        control={form.control}
        name="address"
        label="Address"
        placeholder="Street and city"
        hint="A public place works too."
        autoComplete="street-address"
        textContentType="fullStreetAddress"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('note')}
        onChangeText={(text) => saveTextDraft(addressKey, text)}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="How to find it"
        placeholder="In the blue bin by the steps"
        isOptional
        multiline
        characterLimit={TEXT_LIMITS.pickupNote.max}
        onChangeText={(text) => saveTextDraft(noteKey, text)}
      />
      <PrivacyNote>Only you and {firstName} can see this</PrivacyNote>
      <StatusBanner offlineMessage="You’re offline. Reconnect to share the pickup spot." />
      <ErrorBanner message={form.formState.errors.root?.message} />
      <Button
        label={`Share with ${firstName}`}
        isBusy={sharing.isPending}
        disabledReason={disabledReason}
        onPress={shareSpot}
      />
      {Boolean(thread.pickupSpot) && (
        <Button
          label="Remove pickup spot"
          variant="danger"
          isBusy={removal.isPending}
          disabledReason={offlineReason}
          onPress={confirmRemoval}
        />
      )}
    </>
  );
}
