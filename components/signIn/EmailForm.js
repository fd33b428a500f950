import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@porchling/functions/domain/signInSchema';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSendSignInCode } from '../../hooks/useSignIn';
import { getErrorCode } from '../../utils/errors';
import { setSubmissionError } from '../../utils/formErrors';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { ErrorBanner } from '../feedback/Banner';
import { FormTextField } from '../forms/FormTextField';

const resolver = zodResolver(z.object({ email: emailSchema }));

/** Calls `onCodeSent(email)` with the normalized address. */
export function EmailForm({ onCodeSent }) {
  const form = useForm({ resolver, defaultValues: { email: '' } });
  const { errors, isSubmitting } = form.formState;
  const sendCode = useSendSignInCode();

  const submitEmail = form.handleSubmit(async ({ email }) => {
    try {
      await sendCode.mutateAsync({ email });
      onCodeSent(email);
    } catch (error) {
      // This refusal means that a code was sent within the last minute.
      if (getErrorCode(error) === 'sign-in-code-too-soon') onCodeSent(email);
      else setSubmissionError(form, error);
    }
  });

  return (
    <Column>
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <ErrorBanner message={errors.root?.message} />
      <Button label="Email me a sign-in link" isBusy={isSubmitting} onPress={submitEmail} />
    </Column>
  );
}
