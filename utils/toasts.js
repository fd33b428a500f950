import Toast from 'react-native-toast-message';

import { announceMessage } from './accessibility';
import { getErrorMessage } from './errors';

/** Shows and announces `message`. `type` is "success", "info" or "error". */
export function showToast(message, type = 'success') {
  Toast.show({ type, text1: message });
  announceMessage(message);
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), 'error');
}
