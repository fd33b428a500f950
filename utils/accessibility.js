import { AccessibilityInfo } from 'react-native';

/** Queues `message` for the screen reader. On iOS, an unqueued one interrupts the previous one. */
export function announceMessage(message) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Joins the truthy `parts` of an accessible name. */
export function joinLabelParts(...parts) {
  return parts.filter(Boolean).join(', ');
}
