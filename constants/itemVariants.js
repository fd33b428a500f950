/**
 * What Item detail shows to each kind of viewer: a `notice` (the props of `Banner`), the names of
 * the footer's `actions`, and `nextStepLabel`, the end of the journey timeline.
 */
export const ITEM_VARIANTS = {
  requestable: {
    actions: ['share', 'request'],
    nextStepLabel: 'Your family could be next',
  },
  pending: {
    notice: {
      icon: 'paper-plane',
      tone: 'accent',
      title: 'Your request is in',
      message: 'We’ll let you know as soon as a family is chosen.',
    },
    actions: ['share', 'cancelRequest'],
    nextStepLabel: 'Your family could be next',
  },
  chosen: {
    notice: {
      icon: 'heart',
      tone: 'success',
      title: 'Your family was chosen',
      message: 'Arrange the pickup in your private chat.',
    },
    actions: ['openChat'],
    nextStepLabel: 'Your family is next',
  },
  received: {
    notice: {
      icon: 'home',
      tone: 'success',
      title: 'This one came to your family',
      message: 'When it’s outgrown, you can pass it on from My loop.',
    },
    actions: ['viewReceived', 'openChat'],
  },
  declined: {
    notice: {
      icon: 'heart-outline',
      tone: 'accent',
      title: 'This item went to another family',
      message: 'Thank you for asking. Something else nearby may be just right.',
    },
    actions: ['browse'],
  },
  reserved: {
    notice: {
      icon: 'time',
      tone: 'warning',
      title: 'Promised to a family',
      message: 'If the pickup falls through, it will be back in Browse.',
    },
    actions: ['browse'],
    nextStepLabel: 'On its way to a new family',
  },
  unavailable: {
    notice: {
      icon: 'home',
      tone: 'success',
      title: 'This item has found a family',
      message: 'See what else your neighbors are giving away.',
    },
    actions: ['browse'],
  },
  hidden: {
    notice: {
      icon: 'eye-off',
      tone: 'danger',
      title: 'This listing is hidden',
      message: 'Only its owner and moderators can see it.',
    },
    actions: ['browse'],
  },
  ownAvailable: {
    actions: ['share', 'viewRequests'],
    nextStepLabel: 'Waiting for its next family',
  },
  ownReserved: {
    notice: {
      icon: 'time',
      tone: 'warning',
      title: 'You promised this to a family',
      message: 'Share your pickup spot and mark the hand-over in the chat.',
    },
    actions: ['viewChosenRequest', 'openChat'],
    nextStepLabel: 'On its way to a new family',
  },
  ownGiven: {
    notice: {
      icon: 'leaf',
      tone: 'success',
      title: 'You gave this to a family',
      message: 'Thank you for keeping it out of landfill.',
    },
    actions: ['openChat'],
  },
  ownWithdrawn: {
    notice: {
      icon: 'archive',
      tone: 'accent',
      title: 'You withdrew this listing',
      message: 'Neighbors can’t request it until you list it again.',
    },
    actions: ['relist'],
  },
  ownHidden: {
    notice: {
      icon: 'eye-off',
      tone: 'danger',
      title: 'A moderator hid this listing',
      message: 'Neighbors can’t see it. If that seems like a mistake, please tell us.',
    },
    actions: ['contactSupport'],
  },
};
