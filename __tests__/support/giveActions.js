import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createMember } from './appScenarios';
import { buildPickerResult } from './imageMocks';
import { renderApp } from './renderApp';
import { pressControl, typeText } from './userActions';

/** Opens Give as a new member. Returns that `member` and the app's adapters. */
export async function renderGiveScreen() {
  const member = await createMember();
  const adapters = await renderApp({ member });
  await pressControl('Give');
  return { member, ...adapters };
}

export async function fillValidDraft() {
  await pressControl('Camera');
  await typeText('Title', 'Wooden puzzle');
}

export function pickLibraryFiles(...fileNames) {
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult(...fileNames));
  return pressControl('Library');
}

export async function listActiveItems(member) {
  return (await member.callFunction('listOwnItems', { group: 'active' })).items;
}

/** Presses "Post for free", waits for the Posted screen and returns the active items of `member`. */
export async function postDraft(member) {
  await pressControl('Post for free');
  await screen.findByText('It’s posted');
  return listActiveItems(member);
}
