import { TEXT_LIMITS } from '@porchling/functions/domain/limits';
import { AVAILABILITY_LABELS } from '@porchling/functions/domain/requestSchema';
import { useController } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useDisabledReason } from '../../hooks/useAvailability';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRequestForm } from '../../hooks/useRequestForm';
import { Button } from '../common/Button';
import { Chip, ChipGroup } from '../common/Chip';
import { PhotoThumbnail } from '../common/Photo';
import { PrivacyNote } from '../common/PrivacyNote';
import { ErrorBanner } from '../feedback/Banner';
import { StatusBanner } from '../feedback/StatusBanner';
import { FieldFrame } from '../forms/FieldFrame';
import { FormTextField } from '../forms/FormTextField';
import { Sheet } from '../overlays/Sheet';

function AvailabilityField({ control }) {
  const { field } = useController({ control, name: 'availability' });
  const selectedIds = field.value;

  function toggleOption(optionId) {
    const otherIds = selectedIds.filter((id) => id !== optionId);
    field.onChange(selectedIds.includes(optionId) ? otherIds : [...otherIds, optionId]);
  }

  return (
    <FieldFrame label="When could you pick up?" isOptional>
      <ChipGroup>
        {Object.entries(AVAILABILITY_LABELS).map(([optionId, label]) => (
          <Chip
            key={optionId}
            role="checkbox"
            label={label}
            isSelected={selectedIds.includes(optionId)}
            onPress={() => toggleOption(optionId)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

function RequestForm({ item, onSent }) {
  const { form, sendRequest, isPending } = useRequestForm({ item, onSent });
  const disabledReason = useDisabledReason();
  // Secondary content is hidden while typing, so that Send stays above the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortWindow = useIsShortWindow();
  return (
    <>
      <FormTextField
        multiline
        control={form.control}
        name="note"
        label="Your note"
        placeholder="Say hello, and who it’s for."
        autoCapitalize="sentences"
        autoComplete="off"
        characterLimit={TEXT_LIMITS.requestNote.max}
      />
      {!(isKeyboardVisible && isShortWindow) && <AvailabilityField control={form.control} />}
      {!isKeyboardVisible && (
        <PrivacyNote>
          {item.ownerFirstName} sees only your first name, neighborhood and rough distance.
        </PrivacyNote>
      )}
      <ErrorBanner message={form.formState.errors.root?.message} />
      <StatusBanner offlineMessage="You’re offline. Your note is saved, so you can send it later." />
      <Button
        label="Send"
        disabledReason={disabledReason}
        isBusy={isPending}
        onPress={() => sendRequest()}
      />
    </>
  );
}

export function RequestSheet({ item, onClose }) {
  return (
    <Sheet
      title={`Say hello to ${item.ownerFirstName}`}
      subtitle={item.title}
      leading={<PhotoThumbnail photoUrl={item.photoUrls[0]} blurhash={item.photoBlurhashes[0]} />}
      onClose={onClose}
    >
      <RequestForm item={item} onSent={onClose} />
    </Sheet>
  );
}
