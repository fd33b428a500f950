import { useNavigation } from '@react-navigation/native';

import { requestConfirmation } from '../stores/dialogStore';
import { playSuccessHaptic } from '../utils/haptics';
import { useCallableMutation } from './useCallable';
import { ITEM_QUERIES } from './useItems';
import { useEnablePush } from './usePushNotifications';

export function useSharePickupSpot() {
  return useCallableMutation('sharePickupSpot', { meta: { hasInlineError: true } });
}

export function useRemovePickupSpot() {
  return useCallableMutation('removePickupSpot');
}

/** Asks for the notification permission after a success, because the reminder needs it. */
function usePickupTimeMutation(name, options) {
  const enablePush = useEnablePush();
  return useCallableMutation(name, {
    onSuccess() {
      enablePush();
    },
    ...options,
  });
}

export function useProposePickupTime() {
  return usePickupTimeMutation('proposePickupTime', { meta: { hasInlineError: true } });
}

export function useAcceptPickupTime() {
  return usePickupTimeMutation('acceptPickupTime');
}

/**
 * Returns the actions that end the reservation of `thread`, each with its confirmation dialog.
 * `handOverResult` is `{ addedWeightKg }` from a successful hand-over until `clearHandOverResult()`.
 */
export function useReservationActions({ id: threadId, itemId, isGiver, otherFamily }) {
  const navigation = useNavigation();
  const handOver = useCallableMutation('markItemHandedOver', {
    invalidatedQueries: ITEM_QUERIES,
  });
  const receipt = useCallableMutation('confirmItemReceived', { onSuccess: playSuccessHaptic });
  const cancellation = useCallableMutation('cancelReservation', {
    invalidatedQueries: ITEM_QUERIES,
  });

  async function markHandedOver() {
    const isConfirmed = await requestConfirmation({
      icon: 'gift',
      title: `Handed over to ${otherFamily.firstName}?`,
      message: 'This marks the item as given, and can’t be undone. Your chat stays open.',
      confirmLabel: 'Yes, it’s handed over',
      cancelLabel: 'Not yet',
    });
    if (isConfirmed) handOver.mutate({ threadId });
  }

  async function confirmReceived() {
    const isConfirmed = await requestConfirmation({
      icon: 'checkmark',
      title: 'Have you picked it up?',
      message: `We’ll tell ${otherFamily.firstName}. The pickup spot is erased once you’ve both confirmed.`,
      confirmLabel: 'Yes, I have it',
      cancelLabel: 'Not yet',
    });
    if (isConfirmed) receipt.mutate({ threadId });
  }

  async function cancelPickup(onSuccess) {
    const isConfirmed = await requestConfirmation({
      icon: 'calendar-clear-outline',
      title: `Cancel the pickup with ${otherFamily.firstName}?`,
      message: isGiver
        ? 'This chat ends and the pickup spot is erased. Your item is listed again, with its earlier requests.'
        : 'This chat ends, and the item is offered to other families again.',
      confirmLabel: 'Yes, cancel pickup',
      cancelLabel: 'Keep pickup',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate({ threadId }, { onSuccess });
  }

  return {
    markHandedOver,
    confirmReceived,
    cancelPickup: () => cancelPickup(),
    chooseAnotherFamily: () => cancelPickup(() => navigation.replace('Requests', { itemId })),
    isPending: handOver.isPending || receipt.isPending || cancellation.isPending,
    handOverResult: handOver.data,
    clearHandOverResult: handOver.reset,
  };
}
