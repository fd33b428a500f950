import { screen, waitFor } from '@testing-library/react-native';

import { createFakePushService } from '../../dev/adapters/fakePushService';
import { readOutbox } from '../../dev/emulators/outbox.cjs';
import {
  createItemWithRequests,
  createMember,
  createReservation,
  requestItem,
} from '../support/appScenarios';
import { interceptCallable } from '../support/callableInterception';
import { renderApp } from '../support/renderApp';
import { signOutFromProfile } from '../support/signInActions';
import { expectText, pressControl, typeText } from '../support/userActions';

const GRANTED_PUSH = { permissionStatus: 'granted' };

/** Resolves to the HTTP status of the app's next call to the callable `name`. */
function waitForResponseStatus(name) {
  return new Promise((resolve) => {
    interceptCallable(name, async (sendRequest) => {
      const response = await sendRequest();
      resolve(response.status);
      return response;
    });
  });
}

function getPushTypes({ token }) {
  return readOutbox('pushes')
    .filter((push) => push.token === token)
    .map((push) => push.data.type);
}

async function launchRegisteredGiver() {
  const { giver, item } = await createItemWithRequests({ requestCount: 0 });
  const registration = waitForResponseStatus('registerDeviceToken');
  const { pushService } = await renderApp({ member: giver, push: GRANTED_PUSH });
  await registration;
  return { item, pushService };
}

async function openUpdates() {
  await pressControl('My loop, 1 unread', 'tab');
  await pressControl('Updates, 1 unread');
}

describe('Updates', () => {
  test('viewing an unread entry clears the tab badge', async () => {
    const { giver } = await createItemWithRequests();
    await renderApp({ member: giver, push: { permissionStatus: 'denied' } });

    await openUpdates();
    await screen.findByRole('button', { name: /^New request.*, unread$/ });
    await pressControl('Back');

    expect(await screen.findByLabelText('My loop')).toBeOnTheScreen();
  });

  test('a declined update opens the Requests segment of My loop', async () => {
    const { requests } = await createReservation({ requestCount: 2 });
    await renderApp({ member: requests[1].requester });
    await openUpdates();

    await pressControl(/^This item went to another family/);

    expect(await screen.findByRole('radio', { name: /^Requests/ })).toBeChecked();
  });

  test('the tab badge shows a new request when push registration fails', async () => {
    const { giver, item } = await createItemWithRequests({ requestCount: 0 });
    const registrationError = new Error('simulated token failure');
    const pushService = {
      ...createFakePushService(GRANTED_PUSH),
      register: () => Promise.reject(registrationError),
    };
    const { crashReporter } = await renderApp({ member: giver, adapters: { pushService } });
    await waitFor(() =>
      expect(crashReporter.captureException).toHaveBeenCalledWith(registrationError),
    );

    await requestItem(await createMember(), item);

    expect(await screen.findByLabelText('My loop, 1 unread')).toBeOnTheScreen();
  });
});

describe('push registration', () => {
  test('a device that is permitted at launch receives pushes', async () => {
    const { item, pushService } = await launchRegisteredGiver();

    await requestItem(await createMember(), item);

    expect(getPushTypes(pushService)).toEqual(['requestReceived']);
  });

  test('a device receives no push after sign-out', async () => {
    const { item, pushService } = await launchRegisteredGiver();
    const removal = waitForResponseStatus('unregisterDeviceToken');
    await signOutFromProfile();
    await removal;

    await requestItem(await createMember(), item);

    expect(getPushTypes(pushService)).toEqual([]);
  });

  test('permission is requested after the first request, not at launch', async () => {
    await createItemWithRequests({ requestCount: 0 });
    const { pushService } = await renderApp({ member: await createMember() });
    const registration = waitForResponseStatus('registerDeviceToken');
    await pressControl(/^Big cuddly bear/);
    await pressControl('Request');
    await typeText('Your note', 'Our daughter would love this.');
    expect(await pushService.getPermissionStatus()).toBe('undetermined');

    await pressControl('Send');

    expect(await registration).toBe(200);
  });
});

describe('push taps', () => {
  test('a tapped request push opens the requests for its item', async () => {
    const { giver, item } = await createItemWithRequests();
    const { pushService } = await renderApp({ member: giver });
    await screen.findByLabelText('My loop, 1 unread');

    pushService.emitMessage({
      data: { type: 'requestReceived', itemId: item.id },
      wasTapped: true,
    });

    await expectText('Choose Jordan');
  });

  test('the reminder that launched the app opens its chat', async () => {
    const { recipient, threadId } = await createReservation();
    const pushService = {
      ...createFakePushService(),
      onMessage(handler) {
        handler({ data: { threadId }, wasTapped: true });
        return () => {};
      },
    };

    await renderApp({ member: recipient, adapters: { pushService } });

    await expectText('Confirm received');
  });

  test('a tap for the open chat adds no second screen', async () => {
    const { recipient, threadId } = await createReservation();
    const { pushService } = await renderApp({ member: recipient });
    await openUpdates();
    await pressControl(/^You were chosen/);
    await expectText('Confirm received');

    pushService.emitMessage({ data: { type: 'message', threadId }, wasTapped: true });
    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Updates' })).toBeOnTheScreen();
  });
});
