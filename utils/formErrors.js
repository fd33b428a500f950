import { getErrorMessage } from './errors';

/**
 * Shows a failed submission on a react-hook-form `form`: each of the server's field errors beside
 * its field, and any other failure as `formState.errors.root`.
 */
export function setSubmissionError(form, error) {
  const fieldErrors = Object.entries(error.details?.fieldErrors ?? {}).filter(
    ([fieldName]) => fieldName in form.getValues(),
  );
  for (const [fieldName, message] of fieldErrors) form.setError(fieldName, { message });
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
}
