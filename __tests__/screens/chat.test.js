import { PAGE_SIZE } from '@porchling/functions/domain/limits';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { LISTENER_TIMEOUT_MS } from '../../services/sharedSubscription';
import {
  createMember,
  createModerator,
  createReservation,
  fileReport,
  postItem,
  reserveItem,
} from '../support/appScenarios';
import { layOutChat, renderChat, sendMessage } from '../support/chatActions';
import { renderApp } from '../support/renderApp';
import { expectText, expectTextRemoved, openTab, pressControl } from '../support/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

describe('the chat list', () => {
  test('a received message is unread until its chat is opened', async () => {
    const { giver, recipient, threadId } = await createReservation();
    await renderApp({ member: giver });
    await openTab('Chats');
    await expectText('You chose Jordan');

    await recipient.sendMessage(threadId, 'Thank you!');
    await pressControl('Chats, 1 unread', 'tab');
    await pressControl(/^Jordan, unread, Big cuddly bear, Reserved, Thank you!/);
    await layOutChat();
    await pressControl('Back');

    expect(await screen.findByLabelText(/^Jordan, Big cuddly bear/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByLabelText('Chats, 1 unread')).not.toBeOnTheScreen());
  });

  test('"Open chat" on the chat’s own item adds no second chat screen', async () => {
    const { giver, recipient } = await createReservation();
    await renderChat(recipient, giver);
    await pressControl('Big cuddly bear, Reserved');

    await pressControl('Open chat');
    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });

  test('a listener that never emits times out and offers "Try again"', async () => {
    const { giver, recipient, threadId } = await createReservation();
    await recipient.sendMessage(threadId, 'Thank you!');
    const { firebase } = await renderApp({ member: giver });
    await openTab('Chats');
    await expectText('Jordan');
    await disableNetwork(firebase.db);

    jest.useFakeTimers();
    fireEvent.press(screen.getByRole('button', { name: /^Jordan,/ }));
    act(() => jest.advanceTimersByTime(LISTENER_TIMEOUT_MS));
    jest.useRealTimers();
    await pressControl('Try again');
    await enableNetwork(firebase.db);

    await layOutChat();
    expect(await screen.findByLabelText(/^Jordan: Thank you!/)).toBeOnTheScreen();
  });
});

describe('received messages', () => {
  test('earlier messages load a page at a time', async () => {
    const { giver, recipient, threadId } = await createReservation();
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      await recipient.sendMessage(threadId, `Message ${index}`);
    }
    await renderChat(giver, recipient);
    const getLoadedMessages = () =>
      screen.UNSAFE_getByProps({ inverted: true }).props.data.filter(({ system }) => !system);
    expect(getLoadedMessages()).toHaveLength(PAGE_SIZE);

    await pressControl('Show earlier messages');

    await waitFor(() => expect(getLoadedMessages()).toHaveLength(PAGE_SIZE + 1));
  });

  test('only a received request for money gets a notice', async () => {
    const { giver, recipient, threadId } = await createReservation();
    await giver.sendMessage(threadId, 'Just Venmo me $20 for delivery');
    await recipient.sendMessage(threadId, 'Why would I Venmo you $20?');

    await renderChat(recipient, giver);

    expect(await screen.findAllByText(/never send money/)).toHaveLength(1);
  });

  test('a received message is copied through a long press', async () => {
    const { giver, recipient, threadId } = await createReservation();
    await giver.sendMessage(threadId, '503-555-0142');
    await renderChat(recipient, giver);

    fireEvent(await screen.findByLabelText(/^Maya: 503/), 'longPress');
    await pressControl('Copy text');

    await expectText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith('503-555-0142');
  });

  test.each(['longPress', 'accessibilityAction'])(
    'a message is reported through %s',
    async (eventName) => {
      const { giver, recipient, threadId } = await createReservation();
      await giver.sendMessage(threadId, 'Hurry up');
      await renderChat(recipient, giver);

      fireEvent(await screen.findByLabelText(/^Maya: Hurry up/), eventName);
      await pressControl('Report this message');
      await expectText('“Hurry up”');
      await pressControl('Unkind or threatening', 'radio');
      await pressControl('Send report');

      await expectText(/^Report sent/);
    },
  );
});

describe('the pickup spot form', () => {
  test('offers the address from another chat', async () => {
    const { giver, threadId } = await createReservation();
    await giver.callFunction('sharePickupSpot', { threadId, address: '123 Example Street' });
    const recipient = await createMember({ firstName: 'Ana' });
    await reserveItem({ giver, recipient, item: await postItem(giver) });
    await renderChat(giver, recipient);

    await pressControl('Share pickup spot');
    await pressControl('Use 123 Example Street');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('123 Example Street');
  });

  test('does not offer another family’s address', async () => {
    const { giver: otherGiver, recipient: giver, threadId } = await createReservation();
    await otherGiver.callFunction('sharePickupSpot', { threadId, address: '123 Example Street' });
    const recipient = await createMember({ firstName: 'Ana' });
    await reserveItem({ giver, recipient, item: await postItem(giver) });
    await renderChat(giver, recipient);

    await pressControl('Share pickup spot');

    await expectText('Address');
    expect(screen.queryByText('Use 123 Example Street')).not.toBeOnTheScreen();
  });
});

describe('a closed chat', () => {
  const CANCELLED_TEXT = 'The pickup was cancelled, so this chat has ended.';

  async function moderateItem({ recipient, item }, action) {
    const moderator = await createModerator();
    const reportId = await fileReport(recipient, 'item', item);
    await moderator.callFunction('moderateReport', { reportId, action });
  }

  test.each([
    ['block', ({ giver, recipient }) => giver.callFunction('blockUser', { userId: recipient.id })],
    ['suspension', (scenario) => moderateItem(scenario, 'suspend')],
    ['hide', (scenario) => moderateItem(scenario, 'hide')],
    ['withdrawal', ({ giver, item }) => giver.callFunction('withdrawItem', { itemId: item.id })],
    ['deletion', ({ giver }) => giver.callFunction('deleteAccount')],
  ])('a %s reads to the recipient as an ordinary cancellation', async (_, endReservation) => {
    const scenario = await createReservation();
    const { giver, recipient, threadId } = scenario;
    await giver.callFunction('sharePickupSpot', { threadId, address: '12 Elm Street' });
    await renderChat(recipient, giver);
    await expectText('12 Elm Street');

    await endReservation(scenario);

    await expectText(CANCELLED_TEXT);
    expect(screen.queryByText('12 Elm Street')).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See what else is nearby' })).toBeEnabled();
  });

  test('a giver who cancels the pickup gets the earlier requests in place of the chat', async () => {
    const { giver, recipient } = await createReservation({ requestCount: 2 });
    await renderChat(giver, recipient);

    await pressControl('More options');
    await pressControl('Cancel pickup');
    await pressControl('Yes, cancel pickup');
    await expectText(CANCELLED_TEXT);
    await pressControl('Choose another family');

    expect(await screen.findByRole('button', { name: 'Choose Ana' })).toBeOnTheScreen();
    expect(
      screen.queryByText(CANCELLED_TEXT, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});

test('the chosen family is congratulated until the first message', async () => {
  const { giver, recipient } = await createReservation();
  await renderChat(recipient, giver);
  await expectText('It’s yours!');

  await sendMessage('Thank you!');

  await expectTextRemoved('It’s yours!');
});
