import { requestConfirmation } from '../stores/dialogStore';
import { showToast } from '../utils/toasts';
import { useCallableMutation, usePagedCallableQuery } from './useCallable';
import { ITEM_QUERIES, useUpdateCachedItem } from './useItems';

/** Returns `{ query, item, requests }` for an own item. Both are undefined until loaded. */
export function useItemRequests(itemId) {
  const query = usePagedCallableQuery('listItemRequests', { itemId }, { staleTime: 0 });
  const pages = query.data?.pages;
  return { query, item: pages?.[0].item, requests: pages?.flatMap((page) => page.requests) };
}

export function useCreateRequest({ onSuccess }) {
  const updateCachedItem = useUpdateCachedItem();
  return useCallableMutation('createRequest', {
    invalidatedQueries: ['getItem'],
    meta: { hasInlineError: true },
    onSuccess({ requestId }, { itemId, note }) {
      const ownRequest = {
        id: requestId,
        status: 'pending',
        closeReason: null,
        threadId: null,
        note,
      };
      updateCachedItem(
        ({ item }) => item.id === itemId,
        () => ({ ownRequest }),
      );
      onSuccess();
    },
  });
}

/**
 * Returns `{ runMutation({ id }), isPending }`.
 * `runMutation` asks for confirmation and shows a toast.
 */
export function useCancelRequest() {
  const updateCachedItem = useUpdateCachedItem();
  const { mutate, isPending } = useCallableMutation('cancelRequest', {
    invalidatedQueries: ['getItem'],
    onSuccess(result, { requestId }) {
      updateCachedItem(
        ({ ownRequest }) => ownRequest?.id === requestId,
        ({ ownRequest }) => ({ ownRequest: { ...ownRequest, status: 'cancelled' } }),
      );
      showToast('Request cancelled');
    },
  });

  async function confirmCancellation(request) {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel your request?',
      message: 'Your note will be taken back. You can ask again while it’s available.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep waiting',
      icon: 'close-circle-outline',
      isDestructive: true,
    });
    if (isConfirmed) mutate({ requestId: request.id });
  }

  return { runMutation: confirmCancellation, isPending };
}

/**
 * Returns `{ runMutation(request), pendingRequestId }`.
 * `runMutation` confirms, then calls `onChosen({ threadId })`.
 */
export function useChooseRecipient({ onChosen }) {
  const { mutate, isPending, variables } = useCallableMutation('chooseRecipient', {
    invalidatedQueries: ITEM_QUERIES,
  });

  async function confirmChoice({ id, firstName }) {
    const isConfirmed = await requestConfirmation({
      title: `Give it to ${firstName}?`,
      message:
        'We’ll open a private chat for the pickup, and kindly tell any other family who asked.',
      confirmLabel: `Yes, choose ${firstName}`,
      icon: 'heart-outline',
    });
    if (isConfirmed) mutate({ requestId: id }, { onSuccess: onChosen });
  }

  return { runMutation: confirmChoice, pendingRequestId: isPending ? variables.requestId : null };
}
