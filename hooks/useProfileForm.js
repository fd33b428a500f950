import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@porchling/functions/domain/profileSchema';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { requestConfirmation } from '../stores/dialogStore';

const resolver = zodResolver(profileSchema);

const DISCARD_DIALOG = {
  icon: 'trash-outline',
  title: 'Discard your changes?',
  message: 'What you entered won’t be saved.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns a form for the payload of `saveProfile`. Leaving it with unsaved edits asks first. */
export function useProfileForm(defaultValues) {
  const navigation = useNavigation();
  const form = useForm({ resolver, defaultValues });
  const { isDirty, isSubmitSuccessful } = form.formState;

  usePreventRemove(isDirty && !isSubmitSuccessful, async ({ data: { action } }) => {
    // The sign-in flow resets the stack when the profile exists, which can precede the response.
    const canLeave = action.type === 'RESET' || (await requestConfirmation(DISCARD_DIALOG));
    if (canLeave) navigation.dispatch(action);
  });

  return form;
}
