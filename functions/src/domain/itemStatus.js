/** Every allowed change to an item. "given" is final, and a draft is stored only on the device. */
export const ITEM_TRANSITIONS = {
  post: { from: ['draft'], to: 'available' },
  edit: { from: ['available'], to: 'available' },
  renew: { from: ['available'], to: 'available' },
  reserve: { from: ['available'], to: 'reserved' },
  release: { from: ['reserved'], to: 'available' },
  handOver: { from: ['reserved'], to: 'given' },
  withdraw: { from: ['available', 'reserved', 'hidden'], to: 'withdrawn' },
  relist: { from: ['withdrawn'], to: 'available' },
  hide: { from: ['available', 'reserved', 'withdrawn'], to: 'hidden' },
  unhide: { from: ['hidden'], to: 'available' },
};

export const ITEM_STATUS_GROUPS = {
  active: ['available', 'reserved'],
  past: ['given', 'withdrawn', 'hidden'],
};

export function isTransitionAllowed(status, transitionName) {
  return ITEM_TRANSITIONS[transitionName].from.includes(status);
}

export function isActiveStatus(status) {
  return ITEM_STATUS_GROUPS.active.includes(status);
}
