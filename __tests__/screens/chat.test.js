import { PAGE_SIZE } from '@porchling/functions/domain/limits';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { disableNetwork, enableNetwork, getDocsFromServer } from 'firebase/firestore';

import { REFUSED_MESSAGE, SUSPENDED_MESSAGE } from '../../constants/errorMessages';
import { buildMessagesQuery } from '../../services/messages';
import { LISTENER_TIMEOUT_MS } from '../../services/sharedSubscription';
import { addOutboxMessage, getOutboxMessages } from '../../stores/outboxStore';
import {
  createMember,
  createModerator,
  createReservation,
  fileReport,
  postItem,
  reserveItem,
  setUserFields,
} from '../support/appScenarios';
import { layOutChat, openChat, renderChat } from '../support/chatActions';
import { renderApp, restartApp, setOnline } from '../support/renderApp';
import {
  expectText,
  expectTextRemoved,
  openTab,
  pressControl,
  typeText,
} from '../support/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function sendMessage(text) {
  await typeText('Message', text);
  await pressControl('Send');
}

/** Waits until the outbox is empty, then returns the stored texts of the thread `threadId`. */
async function readDeliveredTexts({ firebase }, threadId) {
  await waitFor(() => expect(getOutboxMessages()).toEqual([]));
  const { docs } = await getDocsFromServer(buildMessagesQuery({ db: firebase.db, id: threadId }));
  return docs.map((snapshot) => snapshot.get('text'));
}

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

describe('sending', () => {
  test('a message is pending before the server confirms it', async () => {
    const { giver, recipient } = await createReservation();
    const { firebase } = await renderChat(giver, recipient);
    await disableNetwork(firebase.db);

    await sendMessage(' Hello Jordan ');

    expect(await screen.findByLabelText('You: Hello Jordan, Sending…')).toBeOnTheScreen();
  });

  test('a message shows its time once the server confirms it', async () => {
    const { giver, recipient } = await createReservation();
    await renderChat(giver, recipient);

    await sendMessage('Hello Jordan');

    expect(await screen.findByLabelText(/^You: Hello Jordan, \d/)).toBeOnTheScreen();
  });

  test('a double tap on Send delivers the message once', async () => {
    const { giver, recipient, threadId } = await createReservation();
    const adapters = await renderChat(giver, recipient);
    await typeText('Message', ' Hello Jordan ');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);

    expect(await readDeliveredTexts(adapters, threadId)).toEqual(['Hello Jordan']);
  });

  test('a pending quick reply is delivered after a restart', async () => {
    const { giver, recipient, threadId } = await createReservation();
    const { firebase } = await renderChat(recipient, giver);
    await disableNetwork(firebase.db);
    await pressControl('On my way');
    await expectText('Sending…');

    const adapters = await restartApp();

    expect(await readDeliveredTexts(adapters, threadId)).toEqual(['On my way']);
  });

  test('different quick replies in quick succession are each sent once', async () => {
    const { giver, recipient, threadId } = await createReservation();
    const adapters = await renderChat(recipient, giver);
    const chips = ['On my way', 'On my way', 'Running late'].map((reply) =>
      screen.getByLabelText(reply),
    );

    for (const chip of chips) fireEvent.press(chip);

    expect(await readDeliveredTexts(adapters, threadId)).toEqual(['Running late', 'On my way']);
  });

  test('a stored message whose response was lost is not repeated after a restart', async () => {
    const { giver, recipient, threadId } = await createReservation();
    const id = await giver.sendMessage(threadId, 'Hello');
    await renderChat(giver, recipient);
    addOutboxMessage({ id, threadId, senderId: giver.id, text: 'Hello' });

    const adapters = await restartApp();
    await openChat(recipient);

    expect(await readDeliveredTexts(adapters, threadId)).toEqual(['Hello']);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('a refused message returns to the composer with a toast and the reason', async () => {
    const { giver, recipient } = await createReservation();
    const { firebase } = await renderChat(giver, recipient);
    await disableNetwork(firebase.db);
    await sendMessage('See you soon');

    await setUserFields(giver, { status: 'suspended' });
    await enableNetwork(firebase.db);

    await expectText(REFUSED_MESSAGE);
    await expectText(SUSPENDED_MESSAGE);
    expect(await screen.findByDisplayValue('See you soon')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('Send is disabled offline, with the reason', async () => {
    const { giver, recipient } = await createReservation();
    await renderChat(giver, recipient);
    await typeText('Message', 'Hello');

    await setOnline(false);

    await expectText('You’re offline. Reconnect to send.');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('the shortcuts that send something are not offered offline', async () => {
    const { giver, recipient } = await createReservation();
    await renderChat(giver, recipient);

    await setOnline(false);

    for (const label of ['Share pickup spot', 'Suggest a time', 'Running late']) {
      await expectTextRemoved(label);
    }
  });

  test('the pickup spot form offers the address from another chat', async () => {
    const { giver, threadId } = await createReservation();
    await giver.callFunction('sharePickupSpot', { threadId, address: '123 Example Street' });
    const recipient = await createMember({ firstName: 'Ana' });
    await reserveItem({ giver, recipient, item: await postItem(giver) });
    await renderChat(giver, recipient);

    await pressControl('Share pickup spot');
    await pressControl('Use 123 Example Street');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('123 Example Street');
  });

  test('the pickup spot form does not offer another family’s address', async () => {
    const { giver: otherGiver, recipient: giver, threadId } = await createReservation();
    await otherGiver.callFunction('sharePickupSpot', { threadId, address: '123 Example Street' });
    const recipient = await createMember({ firstName: 'Ana' });
    await reserveItem({ giver, recipient, item: await postItem(giver) });
    await renderChat(giver, recipient);

    await pressControl('Share pickup spot');

    await expectText('Address');
    expect(screen.queryByText('Use 123 Example Street')).not.toBeOnTheScreen();
  });

  test('a message over 2,000 characters is kept but cannot be sent', async () => {
    const { giver, recipient } = await createReservation();
    await renderChat(giver, recipient);

    await typeText('Message', 'a'.repeat(2001));

    await expectText(/keep it to 2000 characters/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2001));
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('the draft survives a restart', async () => {
    const { giver, recipient } = await createReservation();
    await renderChat(giver, recipient);
    await typeText('Message', 'Would Saturday');

    await restartApp();
    await openChat(recipient);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Would Saturday');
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

test('a received message is copied through a long press', async () => {
  const { giver, recipient, threadId } = await createReservation();
  await giver.sendMessage(threadId, '503-555-0142');
  await renderChat(recipient, giver);

  fireEvent(await screen.findByLabelText(/^Maya: 503/), 'longPress');
  await pressControl('Copy text');

  await expectText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('503-555-0142');
});

test('the chosen family is congratulated until the first message', async () => {
  const { giver, recipient } = await createReservation();
  await renderChat(recipient, giver);
  await expectText('It’s yours!');

  await sendMessage('Thank you!');

  await expectTextRemoved('It’s yours!');
});
