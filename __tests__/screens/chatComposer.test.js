import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork, getDocsFromServer } from 'firebase/firestore';

import { OFFLINE_MESSAGE, REFUSED_MESSAGE, SUSPENDED_MESSAGE } from '../../constants/errorMessages';
import { buildMessagesQuery } from '../../services/messages';
import { addOutboxMessage, getOutboxMessages } from '../../stores/outboxStore';
import { createReservation, setUserFields } from '../support/appScenarios';
import { openChat, renderChat, sendMessage } from '../support/chatActions';
import { restartApp, setOnline } from '../support/renderApp';
import { expectText, expectTextRemoved, pressControl, typeText } from '../support/userActions';

/** Waits until the outbox is empty, then returns the stored texts of the thread `threadId`. */
async function readDeliveredTexts({ firebase }, threadId) {
  await waitFor(() => expect(getOutboxMessages()).toEqual([]));
  const { docs } = await getDocsFromServer(buildMessagesQuery({ db: firebase.db, id: threadId }));
  return docs.map((snapshot) => snapshot.get('text'));
}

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

  test('a disabled Send has its reason as the accessibility hint', async () => {
    const { giver, recipient } = await createReservation();
    await renderChat(giver, recipient);

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toHaveProp(
      'accessibilityHint',
      OFFLINE_MESSAGE,
    );
  });

  test('the shortcuts that send something are not offered offline', async () => {
    const { giver, recipient } = await createReservation();
    await renderChat(giver, recipient);

    await setOnline(false);

    for (const label of ['Share pickup spot', 'Suggest a time', 'Running late']) {
      await expectTextRemoved(label);
    }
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
