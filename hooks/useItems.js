import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { requestConfirmation } from '../stores/dialogStore';
import { getSavedItems } from '../stores/savedResultStore';
import { getErrorCode } from '../utils/errors';
import { showToast } from '../utils/toasts';
import { useBrowseOrigin } from './useBrowseOrigin';
import { invalidateCallableQueries, useCallableMutation, useCallableQuery } from './useCallable';
import { useUserId } from './useSession';

/** In order of preference: a card of `listOwnItems` also has the fields that only its owner sees. */
const CARD_LIST_QUERIES = ['listOwnItems', 'browseItems'];

/** The queries whose results depend on an item's status. */
export const ITEM_QUERIES = [...CARD_LIST_QUERIES, 'getItem', 'getJourney', 'listItemRequests'];

/** Queries `{ item, journey, ownRequest }`. Disabled without `itemId` and `slug`. */
export function useItem({ itemId, slug }, options) {
  const origin = useBrowseOrigin();
  return useCallableQuery(
    'getItem',
    { itemId, slug, lat: origin?.lat, lng: origin?.lng },
    { enabled: Boolean(itemId ?? slug), staleTime: 0, ...options },
  );
}

function useCachedItemCards(itemId) {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const cachedCards = CARD_LIST_QUERIES.flatMap((name) =>
    queryClient.getQueriesData({ queryKey: [name] }),
  )
    .filter(([queryKey]) => queryKey.includes(userId))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items);
  return [...cachedCards, ...getSavedItems()].filter((card) => card.id === itemId);
}

function useCardListInvalidation(isCardOutdated) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (isCardOutdated) invalidateCallableQueries(queryClient, CARD_LIST_QUERIES);
  }, [isCardOutdated, queryClient]);
}

/**
 * Like `useItem`, but `item` is the card from a cached list until `getItem` responds.
 * `isLoaded` is true once the data is the server's response to the current user.
 * `isOwnRequestLoading` is true while a member sees a card or a response from before sign-in.
 */
export function useItemDetail({ itemId, slug }) {
  const userId = useUserId();
  const getPlaceholderData = (data, previousQuery) =>
    data && { ...data, isForOtherUser: previousQuery.queryKey.at(-1) !== userId };
  const query = useItem({ itemId, slug }, { placeholderData: getPlaceholderData });
  const cachedCards = useCachedItemCards(itemId);
  const isNotFound = getErrorCode(query.error) === 'item-not-found';
  const isLoaded = query.isSuccess && !query.isPlaceholderData;
  const hasRequestState = Boolean(query.data) && !query.data.isForOtherUser;
  const isOwnRequestLoading = userId !== null && !hasRequestState && query.isFetching;
  const isCardOutdated = (card) =>
    isNotFound || (isLoaded && card.status !== query.data.item.status);
  useCardListInvalidation(cachedCards.some(isCardOutdated));
  return { query, isLoaded, isNotFound, isOwnRequestLoading, item: cachedCards[0], ...query.data };
}

/** Returns `updateCachedItem(matchesData, getChanges)`, which patches cached `getItem` results. */
export function useUpdateCachedItem() {
  const queryClient = useQueryClient();
  return function updateCachedItem(matchesData, getChanges) {
    queryClient.setQueriesData({ queryKey: ['getItem'] }, (data) =>
      data && matchesData(data) ? { ...data, ...getChanges(data) } : undefined,
    );
  };
}

function useItemTransition(callableName, { nextStatus, successMessage }) {
  const updateCachedItem = useUpdateCachedItem();
  const { mutate, isPending } = useCallableMutation(callableName, {
    invalidatedQueries: ITEM_QUERIES,
    onSuccess(result, { itemId }) {
      updateCachedItem(
        ({ item }) => item.id === itemId,
        ({ item }) => ({ item: { ...item, status: nextStatus } }),
      );
      showToast(successMessage);
    },
  });
  return { runMutation: (item) => mutate({ itemId: item.id }), isPending };
}

/**
 * Returns `{ runMutation({ id, status }), isPending }`.
 * `runMutation` asks for confirmation and shows a toast.
 */
export function useWithdrawItem() {
  const withdrawal = useItemTransition('withdrawItem', {
    nextStatus: 'withdrawn',
    successMessage: 'Listing withdrawn',
  });

  async function confirmWithdrawal(item) {
    const consequence =
      item.status === 'reserved'
        ? 'The pickup is cancelled and your chat with the other family ends.'
        : 'It leaves Browse, and we’ll tell any family who asked.';
    const isConfirmed = await requestConfirmation({
      title: 'Withdraw this listing?',
      message: consequence,
      confirmLabel: 'Withdraw listing',
      cancelLabel: 'Keep listing',
      icon: 'archive-outline',
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.runMutation(item);
  }

  return { ...withdrawal, runMutation: confirmWithdrawal };
}

/** Returns `{ runMutation({ id }), isPending }`. `runMutation` shows a toast. */
export function useRelistItem() {
  return useItemTransition('relistItem', {
    nextStatus: 'available',
    successMessage: 'It’s back in Browse',
  });
}

/** Returns `{ runMutation({ id }), isPending }`. `runMutation` shows a toast. */
export function useRenewItem() {
  return useItemTransition('renewItem', {
    nextStatus: 'available',
    successMessage: 'It’s back at the top of Browse',
  });
}
