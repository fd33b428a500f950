import { PAGE_SIZE } from '@porchling/functions/domain/limits';
import { onSnapshot } from 'firebase/firestore';

import { createSharedSubscription } from '../../services/sharedSubscription';
import { subscribeToPages } from '../../services/subscriptions';

jest.mock('firebase/firestore', () => ({
  endAt: jest.fn(),
  limit: jest.fn(),
  onSnapshot: jest.fn(),
  query: jest.fn(),
  startAfter: jest.fn(),
  Timestamp: class {},
}));

describe('createSharedSubscription', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function createObservedSubscription() {
    const unsubscribe = jest.fn();
    const subscribe = jest.fn(() => ({ unsubscribe }));
    const subscription = createSharedSubscription({ name: 'threads', subscribe, onData() {} });
    const observers = [jest.fn(), jest.fn()];
    const removers = observers.map(subscription.addObserver);
    return { subscription, subscribe, unsubscribe, observers, removers };
  }

  test('starts one listener for two observers', () => {
    expect(createObservedSubscription().subscribe).toHaveBeenCalledTimes(1);
  });

  test('stops the listener only when the last observer is removed', () => {
    const { unsubscribe, removers } = createObservedSubscription();

    removers[0]();
    expect(unsubscribe).not.toHaveBeenCalled();
    removers[1]();
    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  test('reports a listener error to every observer', () => {
    const { subscription, subscribe, observers } = createObservedSubscription();
    const [, onError] = subscribe.mock.lastCall;
    const error = new Error('permission denied');

    onError(error);

    expect(subscription.getError()).toBe(error);
    expect(observers.map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
  });
});

describe('subscribeToPages', () => {
  function emitSnapshot(listenerIndex, documentCount) {
    const [, , handleSnapshot] = onSnapshot.mock.calls[listenerIndex];
    const docs = Array.from({ length: documentCount }, (_, index) => ({
      id: `document-${index}`,
      data: () => ({}),
      metadata: {},
    }));
    handleSnapshot({ docs, empty: documentCount === 0, metadata: { fromCache: false } });
  }

  test('keeps hasNextPage true until the requested page has loaded', () => {
    const onData = jest.fn();
    const { fetchNextPage } = subscribeToPages({}, onData);
    emitSnapshot(0, PAGE_SIZE);

    fetchNextPage();
    emitSnapshot(1, PAGE_SIZE);
    emitSnapshot(2, 0);

    expect(onData.mock.calls.map(([{ hasNextPage }]) => hasNextPage)).toEqual([true, true, false]);
  });
});
