import { buildBlocksQuery } from '../services/blocks';
import { requestConfirmation } from '../stores/dialogStore';
import { showToast } from '../utils/toasts';
import { useCallableMutation } from './useCallable';
import { ITEM_QUERIES } from './useItems';
import { useLiveList } from './useLiveData';

export function useBlocks() {
  return useLiveList('blocks', buildBlocksQuery);
}

/** Returns `blockUser({ userId, firstName, onBlocked? })`, which asks for confirmation first. */
export function useBlockUser() {
  const mutation = useCallableMutation('blockUser', { invalidatedQueries: ITEM_QUERIES });

  return async function blockUser({ userId, firstName, onBlocked }) {
    const isConfirmed = await requestConfirmation({
      title: `Block ${firstName}?`,
      message:
        'You won’t see each other’s items. Any requests, pickups and chats between you will end. We won’t tell them about the block.',
      confirmLabel: 'Block',
      icon: 'ban',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    function completeBlock() {
      showToast(`${firstName} is blocked`);
      onBlocked?.();
    }
    showToast(`Blocking ${firstName}…`, 'info');
    mutation.mutate({ userId }, { onSuccess: completeBlock });
  };
}

/** Returns `{ unblockUser, isPending }` for one user. `unblockUser()` asks for confirmation first. */
export function useUnblockUser({ userId, firstName }) {
  const mutation = useCallableMutation('unblockUser', {
    invalidatedQueries: ITEM_QUERIES,
    onSuccess: () => showToast(`${firstName} is unblocked`),
  });

  async function unblockUser() {
    const isConfirmed = await requestConfirmation({
      title: `Unblock ${firstName}?`,
      message:
        'You’ll be able to see and request each other’s items. Earlier requests and chats stay closed.',
      confirmLabel: 'Unblock',
      icon: 'lock-open-outline',
    });
    if (isConfirmed) mutation.mutate({ userId });
  }

  return { unblockUser, isPending: mutation.isPending };
}
