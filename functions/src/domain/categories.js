/** Display label and default weight of each item category, in display order. */
export const CATEGORIES = {
  clothes: { label: 'Clothes', weightKg: 0.5 },
  toys: { label: 'Toys', weightKg: 1 },
  books: { label: 'Books', weightKg: 0.5 },
  stroller: { label: 'Stroller', weightKg: 9 },
  car_seat: { label: 'Car seat', weightKg: 5 },
  crib: { label: 'Crib', weightKg: 20 },
  bike: { label: 'Bike', weightKg: 6 },
  feeding: { label: 'Feeding', weightKg: 1 },
  other: { label: 'Other', weightKg: 1 },
};

export const CATEGORY_IDS = Object.keys(CATEGORIES);

export const CONDITION_LABELS = { new: 'New', good: 'Good', fair: 'Fair' };

/** Returns the `{ label, tone }` of the tag that shows `condition`. */
export function describeCondition(condition) {
  return {
    label: `${CONDITION_LABELS[condition]} condition`,
    tone: condition === 'fair' ? 'warning' : 'success',
  };
}

export const CONDITION_IDS = Object.keys(CONDITION_LABELS);
