import { zodResolver } from '@hookform/resolvers/zod';
import { requestSchema } from '@porchling/functions/domain/requestSchema';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { getTextDraft, saveTextDraft } from '../stores/textDraftStore';
import { setSubmissionError } from '../utils/formErrors';
import { playSuccessHaptic } from '../utils/haptics';
import { showToast } from '../utils/toasts';
import { useEnablePush } from './usePushNotifications';
import { useCreateRequest } from './useRequests';

function readDraft(draftKey) {
  const draftJson = getTextDraft(draftKey);
  return draftJson ? JSON.parse(draftJson) : { note: '', availability: [] };
}

/** Returns `{ form, sendRequest, isPending }`. The form's values are saved until they are sent. */
export function useRequestForm({ item, onSent }) {
  const draftKey = `request.${item.id}`;
  const enablePush = useEnablePush();
  const form = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { ...readDraft(draftKey), itemId: item.id },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveTextDraft(draftKey, JSON.stringify(values)),
      }),
    [draftKey, form],
  );

  const { mutate, isPending } = useCreateRequest({
    onSuccess() {
      saveTextDraft(draftKey, '');
      playSuccessHaptic();
      showToast(`Request sent to ${item.ownerFirstName}`);
      onSent();
      enablePush();
    },
  });

  const sendRequest = form.handleSubmit((payload) =>
    mutate(payload, { onError: (error) => setSubmissionError(form, error) }),
  );
  return { form, sendRequest, isPending };
}
