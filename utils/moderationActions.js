/** Each entry builds a button `label`, a `successMessage` and the options of a confirmation. */
const ACTION_DESCRIBERS = {
  hide: () => ({
    label: 'Hide',
    icon: 'eye-off-outline',
    isDestructive: true,
    title: 'Hide this listing?',
    message: 'It leaves Browse, its requests and pickup end, and its owner can’t list it again.',
    confirmLabel: 'Hide listing',
    successMessage: 'Listing hidden',
  }),
  unhide: () => ({
    label: 'Unhide',
    icon: 'eye-outline',
    title: 'Unhide this listing?',
    message: 'Families will be able to see it again. Earlier requests stay closed.',
    confirmLabel: 'Unhide listing',
    successMessage: 'Listing restored',
  }),
  suspend: (firstName) => ({
    label: 'Suspend',
    icon: 'pause-circle-outline',
    isDestructive: true,
    title: `Suspend ${firstName}?`,
    message:
      'Their listings leave Browse and their pickups end. They can still browse, but can’t give, request or chat.',
    confirmLabel: 'Suspend account',
    successMessage: `${firstName} is suspended`,
  }),
  unsuspend: (firstName) => ({
    label: 'Unsuspend',
    icon: 'play-circle-outline',
    title: `Unsuspend ${firstName}?`,
    message: 'Their listings return to Browse, and they can give, request and chat again.',
    confirmLabel: 'Unsuspend account',
    successMessage: `${firstName} is no longer suspended`,
  }),
  dismiss: () => ({
    label: 'Dismiss',
    icon: 'checkmark-done-outline',
    title: 'Dismiss this report?',
    message: 'It moves to Resolved, and nothing else changes.',
    confirmLabel: 'Dismiss report',
    successMessage: 'Report dismissed',
  }),
};

export function describeModerationAction(action, { reportedUser }) {
  return ACTION_DESCRIBERS[action](reportedUser?.firstName);
}

/** Returns the actions that apply to the current state of a report, its item and its user. */
export function getModerationActions({ status, item, reportedUser }) {
  return [
    item && (item.isHidden ? 'unhide' : 'hide'),
    reportedUser && (reportedUser.isSuspended ? 'unsuspend' : 'suspend'),
    status === 'open' && 'dismiss',
  ].filter(Boolean);
}
