import { Sheet } from '../overlays/Sheet';
import { PickupDetails } from './PickupDetails';
import { PickupSpotForm } from './PickupSpotForm';
import { PickupTimeForm } from './PickupTimeForm';

const SHEET_HEADINGS = {
  details: { title: 'Pickup details' },
  spot: {
    title: 'Where’s the pickup?',
    subtitle: 'We erase it once you both say it’s picked up.',
  },
  time: { title: 'What time works?', subtitle: 'Once agreed, we’ll remind you an hour before.' },
};

/** `name` is "details", "spot" or "time". */
export function PickupSheet({ name, thread, onOpenSheet, onClose }) {
  return (
    <Sheet {...SHEET_HEADINGS[name]} onClose={onClose}>
      {name === 'details' && <PickupDetails thread={thread} onOpenSheet={onOpenSheet} />}
      {name === 'spot' && <PickupSpotForm thread={thread} onDone={onClose} />}
      {name === 'time' && <PickupTimeForm thread={thread} onDone={onClose} />}
    </Sheet>
  );
}
