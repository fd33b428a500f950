const OWNER_VARIANTS = {
  available: 'ownAvailable',
  reserved: 'ownReserved',
  given: 'ownGiven',
  withdrawn: 'ownWithdrawn',
  hidden: 'ownHidden',
};

/** Returns the key of `ITEM_VARIANTS` for the viewer of `item`, whose request is `ownRequest`. */
export function getItemVariantName({ item, ownRequest }) {
  if (item.isOwn) return item.isHidden ? 'ownHidden' : OWNER_VARIANTS[item.status];
  if (item.status === 'hidden') return 'hidden';
  if (item.status === 'withdrawn') return 'unavailable';

  const requestStatus = ownRequest?.status;
  if (item.status === 'available') return requestStatus === 'pending' ? 'pending' : 'requestable';
  if (requestStatus === 'chosen') return item.status === 'given' ? 'received' : 'chosen';
  if (requestStatus === 'declined') return 'declined';
  return item.status === 'reserved' ? 'reserved' : 'unavailable';
}
