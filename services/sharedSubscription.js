import { SECOND_MS } from '@porchling/functions/domain/durations';

import { createCodedError } from '../utils/errors';

export const LISTENER_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Returns one subscription for any number of observers. It runs while it has an observer.
 * `subscribe(onData, onError)` starts a listener and returns `{ unsubscribe, fetchNextPage? }`.
 * `addObserver(onErrorChange)` returns the function that removes the observer.
 */
export function createSharedSubscription({ name, subscribe, onData }) {
  const observers = new Set();
  let listener = null;
  let error = null;
  let timeoutId;

  function settleAttempt(nextError) {
    clearTimeout(timeoutId);
    error = nextError;
    for (const onErrorChange of observers) onErrorChange();
  }

  function handleData(data) {
    settleAttempt(null);
    onData(data);
  }

  function startListener() {
    timeoutId = setTimeout(() => {
      const message = `listener "${name}" emitted nothing in ${LISTENER_TIMEOUT_MS} ms`;
      settleAttempt(createCodedError('listener-timeout', message));
    }, LISTENER_TIMEOUT_MS);
    listener = subscribe(handleData, settleAttempt);
  }

  function stopListener() {
    listener.unsubscribe();
    listener = null;
    settleAttempt(null);
  }

  function addObserver(onErrorChange) {
    if (observers.size === 0) startListener();
    observers.add(onErrorChange);
    return () => {
      observers.delete(onErrorChange);
      if (observers.size === 0) stopListener();
    };
  }

  function restartListener() {
    if (!listener) return;
    stopListener();
    startListener();
  }

  return {
    addObserver,
    restartListener,
    getError: () => error,
    fetchNextPage: () => listener?.fetchNextPage(),
  };
}
