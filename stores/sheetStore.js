import { create } from 'zustand';

const useSheetStore = create(() => ({ closeHandlers: [] }));

export function useHasOpenSheet() {
  return useSheetStore((state) => state.closeHandlers.length > 0);
}

/** Records an open sheet by its `onClose` handler. Returns the function that removes the record. */
export function registerOpenSheet(onClose) {
  useSheetStore.setState((state) => ({ closeHandlers: [...state.closeHandlers, onClose] }));
  return () =>
    useSheetStore.setState((state) => ({
      closeHandlers: state.closeHandlers.filter((handler) => handler !== onClose),
    }));
}

export function closeOpenSheets() {
  for (const closeSheet of useSheetStore.getState().closeHandlers) closeSheet();
}
