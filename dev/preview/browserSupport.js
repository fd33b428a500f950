import { browserLocalPersistence } from 'firebase/auth';
import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

import { denyCameraPermission } from './cameraPermission';
import { enableFontScaling } from './fontScaling';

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

  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;

  // Some desktop browsers have no share sheet.
  navigator.share ??= async ({ text }) => window.prompt('Copy the link', text);

  if (window.previewOverrides?.isFontScalable) enableFontScaling();
  if (window.previewOverrides?.isCameraDenied) denyCameraPermission();

  const styleElement = document.createElement('style');
  styleElement.textContent = `
    input:focus, textarea:focus { outline: none; }
    textarea { field-sizing: content; }
    /* react-native-web ignores thumbColor while a Switch is on. */
    div:has(+ input[role=switch]) { background-color: white !important; }`;
  document.head.append(styleElement);

  return {
    host: window.location.hostname,
    persistence: browserLocalPersistence,
    overrides: window.previewOverrides,
  };
}
