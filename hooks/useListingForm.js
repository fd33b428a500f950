import { zodResolver } from '@hookform/resolvers/zod';
import { TEXT_LIMITS } from '@porchling/functions/domain/limits';
import { listingDetailsSchema } from '@porchling/functions/domain/listingSchema';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';

const TYPING_DEBOUNCE_MS = 500;
const TYPED_FIELD_NAMES = ['title', 'description'];

/**
 * Returns the form that validates a draft's `values`. An error clears as soon as it is fixed. A new
 * one appears when typing pauses, so that "Trade" is not flagged on the way to "Trader Joe’s".
 */
export function useListingForm(values) {
  const form = useForm({
    resolver: zodResolver(listingDetailsSchema),
    values,
    resetOptions: { keepErrors: true },
    reValidateMode: 'onSubmit',
  });
  const { getFieldState, trigger } = form;

  const validateTypedFields = useDebouncedCallback(() => {
    trigger(TYPED_FIELD_NAMES.filter((name) => values[name].length >= TEXT_LIMITS[name].min));
  }, TYPING_DEBOUNCE_MS);

  useEffect(() => {
    const invalidNames = Object.keys(values).filter((name) => getFieldState(name).invalid);
    if (invalidNames.length > 0) trigger(invalidNames);
    validateTypedFields();
  }, [getFieldState, trigger, validateTypedFields, values]);

  return form;
}
