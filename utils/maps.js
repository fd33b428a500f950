import { Linking, Platform } from 'react-native';

import { showToast } from './toasts';

const MAPS_SEARCH_URL = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';

/** Opens the phone's maps app with a search for `address`. */
export async function openInMaps(address) {
  try {
    await Linking.openURL(`${MAPS_SEARCH_URL}${encodeURIComponent(address)}`);
  } catch {
    // The error is not reported, because its message contains the address.
    showToast('We couldn’t open a maps app on this phone.', 'error');
  }
}
