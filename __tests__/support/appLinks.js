import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createHttpClient } from '../../dev/emulators/httpBackend.mjs';
import { renderApp } from './renderApp';

/** Returns the `{ slug, url }` of `item`. */
export function createShareLink(item) {
  return createHttpClient().callFunction('createShareLink', { itemId: item.id });
}

/** Starts the app from `url`. Takes the options of `renderApp`. */
export function launchWithLink(url, options) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return renderApp(options);
}

export async function launchAtItem(item, options) {
  const { url } = await createShareLink(item);
  return launchWithLink(url, options);
}

/** Delivers `url` to the running app. */
export function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
}
