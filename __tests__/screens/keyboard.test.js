import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { act, render, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { ToastHost } from '../../components/overlays/ToastHost';
import { launchAtItem } from '../support/appLinks';
import { createMember, createReservation, postItem } from '../support/appScenarios';
import { renderChat } from '../support/chatActions';
import { pressControl, typeText } from '../support/userActions';

const NOTE = 'Our daughter would love this.';
const KEYBOARD_HEIGHT = 336;
const FULL_WINDOW = Dimensions.get('window');

function setWindowHeight(height) {
  act(() => Dimensions.set({ window: { ...FULL_WINDOW, height } }));
}

/** Runs `assertScreen` with the keyboard visible and the window resized above it. */
function runWithKeyboard(assertScreen) {
  useKeyboardState.withImplementation(
    (selectState) => selectState({ isVisible: true, height: KEYBOARD_HEIGHT }),
    () => {
      setWindowHeight(400);
      assertScreen();
    },
  );
}

async function openRequestSheet() {
  const item = await postItem(await createMember());
  await launchAtItem(item, { member: await createMember({ firstName: 'Jordan' }) });
  await pressControl('Request');
  await typeText('Your note', NOTE);
}

async function openChatWithDraft() {
  const { giver, recipient } = await createReservation();
  await renderChat(giver, recipient);
  await typeText('Message', 'See you at five');
}

async function openReportSheet() {
  const item = await postItem(await createMember());
  await launchAtItem(item, { member: await createMember() });
  await pressControl('More options');
  await pressControl('Report this item');
  await typeText('Comment', 'It was recalled.');
}

beforeEach(() => setWindowHeight(FULL_WINDOW.height));

test('the request note survives the resize that the keyboard causes', async () => {
  await openRequestSheet();

  runWithKeyboard(() => expect(screen.getByLabelText('Your note')).toHaveDisplayValue(NOTE));
});

test('the request note is the kind of input that lifts its sheet above the keyboard', async () => {
  await openRequestSheet();

  expect(screen.UNSAFE_getByType(BottomSheetTextInput.type).props.value).toBe(NOTE);
});

test('the composer is inside the view that is padded by the keyboard’s height', async () => {
  const { giver, recipient } = await createReservation();
  await renderChat(giver, recipient);

  const avoidingView = screen.UNSAFE_getByProps({ behavior: 'padding', automaticOffset: true });

  expect(within(avoidingView).getByLabelText('Message')).toBeOnTheScreen();
});

test('the keyboard hides the chat’s item card', async () => {
  await openChatWithDraft();

  runWithKeyboard(() => expect(screen.queryByText('Mark handed over')).not.toBeOnTheScreen());
});

test('a typed message survives the resize that the keyboard causes', async () => {
  await openChatWithDraft();

  runWithKeyboard(() =>
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you at five'),
  );
});

test('the keyboard hides the report’s reasons', async () => {
  await openReportSheet();

  runWithKeyboard(() => expect(screen.queryByText('What’s wrong?')).not.toBeOnTheScreen());
});

test('a report comment survives the resize that the keyboard causes', async () => {
  await openReportSheet();

  runWithKeyboard(() =>
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('It was recalled.'),
  );
});

test('a toast is positioned above the keyboard', () => {
  runWithKeyboard(() => render(<ToastHost />));

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(KEYBOARD_HEIGHT);
});
