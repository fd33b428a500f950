import { zodResolver } from '@hookform/resolvers/zod';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  signInCodeSchema,
} from '@porchling/functions/domain/signInSchema';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FIXED_HEIGHT_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useCodeSignIn, useResendDelay, useSendSignInCode } from '../../hooks/useSignIn';
import { getErrorCode, getErrorMessage } from '../../utils/errors';
import { setSubmissionError } from '../../utils/formErrors';
import { showToast } from '../../utils/toasts';
import { Button } from '../common/Button';
import { Column } from '../common/Flex';
import { ThemedText } from '../common/ThemedText';
import { ErrorBanner } from '../feedback/Banner';
import { FormTextField } from '../forms/FormTextField';

const resolver = zodResolver(z.object({ code: signInCodeSchema }));

function ResendButton({ email, onSuccess, onError }) {
  const sendCode = useSendSignInCode();
  const delaySeconds = useResendDelay(email);

  if (delaySeconds > 0) {
    return (
      <ThemedText color="secondaryText" align="center" style={styles.countdown}>
        You can ask for a new code in {delaySeconds} s
      </ThemedText>
    );
  }
  return (
    <Button
      label="Send a new code"
      variant="tinted"
      isBusy={sendCode.isPending}
      onPress={() => sendCode.mutate({ email }, { onSuccess, onError })}
    />
  );
}

/** Signs in as `email` as soon as the field holds a complete code, which `initialCode` may be. */
export function CodeForm({ email, initialCode = '' }) {
  const form = useForm({
    resolver,
    defaultValues: { code: initialCode },
    reValidateMode: 'onSubmit',
  });
  const { errors, isSubmitting } = form.formState;
  const signIn = useCodeSignIn();
  const typedCode = useWatch({ control: form.control, name: 'code' });
  const completeCode = signInCodeSchema.safeParse(typedCode).data;

  async function verifyCode({ code }) {
    try {
      await signIn.mutateAsync({ email, code });
    } catch (error) {
      form.setError(getErrorCode(error) ? 'code' : 'root', { message: getErrorMessage(error) });
    }
  }

  function submitCode() {
    if (!isSubmitting) form.handleSubmit(verifyCode)();
  }

  function handleCodeResent() {
    form.reset({ code: '' });
    showToast('We’ve sent a new code.');
  }

  const submitCompleteCode = useEffectEvent(submitCode);
  useEffect(() => {
    if (completeCode) submitCompleteCode();
  }, [completeCode]);

  return (
    <Column>
      <FormTextField
        control={form.control}
        name="code"
        label="Sign-in code"
        hint={`${SIGN_IN_CODE_LENGTH} digits, good for ${SIGN_IN_CODE_TTL_MINUTES} minutes. Not there? Look in spam.`}
        autoFocus={!initialCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="done"
        maxFontSizeMultiplier={FIXED_HEIGHT_FONT_SCALE}
        onChangeText={() => form.clearErrors()}
        onSubmitEditing={submitCode}
        inputStyle={styles.input}
      />
      <ErrorBanner message={errors.root?.message} />
      <Button label="Continue" isBusy={isSubmitting} onPress={submitCode} />
      <ResendButton
        email={email}
        onSuccess={handleCodeResent}
        onError={(error) => setSubmissionError(form, error)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingTop: SPACING.lg, fontVariant: ['tabular-nums'] },
  input: {
    fontSize: TYPOGRAPHY.title.fontSize,
    fontWeight: TYPOGRAPHY.title.fontWeight,
    fontVariant: ['tabular-nums'],
    letterSpacing: SPACING.xs,
    textAlign: 'center',
  },
});
