import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { openTab, pressControl, typeText } from './userActions';

/** gifted-chat renders its messages and composer after a layout event, which Jest never sends. */
export async function layOutChat() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(await screen.findByTestId('GC_WRAPPER'), 'layout', { nativeEvent: { layout } });
}

/** Opens the chat with `otherMember` from the Chats tab. */
export async function openChat(otherMember) {
  await openTab('Chats');
  await pressControl(new RegExp(`^${otherMember.firstName},`));
  await layOutChat();
}

/** Renders the app as `member` in the chat with `otherMember`, and returns its adapters. */
export async function renderChat(member, otherMember) {
  const adapters = await renderApp({ member });
  await openChat(otherMember);
  return adapters;
}

export async function sendMessage(text) {
  await typeText('Message', text);
  await pressControl('Send');
}
