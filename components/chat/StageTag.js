import { Tag } from '../common/Tag';

export const STAGE_TAGS = {
  reserved: { label: 'Reserved', tone: 'warning' },
  pickedUp: { label: 'Picked up', tone: 'accent' },
  handedOver: { label: 'Handed over', tone: 'success' },
  completed: { label: 'Received', tone: 'success', icon: 'checkmark' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function StageTag({ stage }) {
  return <Tag {...STAGE_TAGS[stage]} />;
}
