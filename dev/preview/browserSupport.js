import { browserLocalPersistence } from 'firebase/auth';
import { BackHandler, TextInput } from 'react-native';

/**
 * Supplies what react-native-web lacks, and returns the preview's `{ host, persistence, overrides }`.
 * `overrides` is `window.previewOverrides`, which a browser test sets before the page loads.
 */
export function prepareBrowserPreview() {
  // BottomSheetTextInput looks up the focused input and its native node.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;
  for (const elementClass of [HTMLInputElement, HTMLTextAreaElement]) {
    elementClass.prototype.getScrollableNode = function getScrollableNode() {
      return this;
    };
  }

  // The browser has no Back button event, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove() {} });

  // Some desktop browsers have no share sheet.
  navigator.share ??= async ({ text }) => window.prompt('Copy the link', text);

  const styleElement = document.createElement('style');
  styleElement.textContent =
    'input:focus, textarea:focus { outline: none; } textarea { field-sizing: content; }';
  document.head.append(styleElement);

  return {
    host: window.location.hostname,
    persistence: browserLocalPersistence,
    overrides: window.previewOverrides,
  };
}
