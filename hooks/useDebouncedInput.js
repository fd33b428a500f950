import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const INPUT_DEBOUNCE_MS = 350;

/**
 * Returns `{ value, setValue, flush }` for an input that shows each change at once, and calls
 * `onChange` only when the changes pause, on `flush` or on unmount.
 */
export function useDebouncedInput(committedValue, onChange) {
  const [pendingValue, setPendingValue] = useState(null);
  const commitValue = useDebouncedCallback((value) => {
    onChange(value);
    setPendingValue(null);
  }, INPUT_DEBOUNCE_MS);

  useEffect(() => () => commitValue.flush(), [commitValue]);

  function setValue(value) {
    setPendingValue(value);
    commitValue(value);
  }

  return { value: pendingValue ?? committedValue, setValue, flush: commitValue.flush };
}
