import { create } from 'zustand';

export const useDialogStore = create(() => ({ dialog: null }));

/**
 * Shows a dialog and resolves to true if the user confirms.
 * `options` is `{ title, message, confirmLabel, cancelLabel?, icon?, isDestructive? }`.
 */
export function requestConfirmation(options) {
  closeDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } }));
}

export function closeDialog(isConfirmed) {
  useDialogStore.getState().dialog?.resolve(isConfirmed);
  useDialogStore.setState({ dialog: null });
}
