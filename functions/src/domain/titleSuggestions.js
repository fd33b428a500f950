import { findSizeMentions } from './ageRange.js';
import { findCategory } from './productMatching.js';

/** Size scales that only clothes and shoes use. Months, years and "size 4" also describe gear. */
const CLOTHING_SCALES = new Set(['toddler', 'extended', 'childShoe', 'youthShoe']);

const TITLE_PRESETS = {
  clothes: ['Clothes bundle', 'Coat', 'Pajamas', 'Dress', 'Shirts', 'Pants', 'Onesies', 'Shoes'],
  toys: ['Stuffed animal', 'Puzzle', 'Building blocks', 'Toy cars', 'Doll', 'Toy bundle'],
  books: ['Board books', 'Picture books', 'Early readers', 'Chapter books'],
  stroller: ['Stroller', 'Umbrella stroller', 'Jogging stroller', 'Double stroller'],
  car_seat: ['Infant car seat', 'Convertible car seat', 'Booster seat'],
  crib: ['Crib', 'Mini crib', 'Bassinet', 'Play yard'],
  bike: ['Bike', 'Balance bike', 'Tricycle', 'Scooter', 'Helmet'],
  feeding: ['High chair', 'Baby bottles', 'Bibs', 'Plates and cups', 'Nursing pillow'],
  other: ['Baby carrier', 'Bouncer', 'Baby gate', 'Baby bath', 'Diaper bag', 'Blanket'],
};

/** Returns "clothes" if only clothes use the scale of `mention`, and otherwise null. */
export function getSizeCategory(mention) {
  return CLOTHING_SCALES.has(mention?.scale) ? 'clothes' : null;
}

/** Returns `{ category, ageRange }` for a typed title. A field without evidence is null. */
export function suggestFromTitle(title) {
  const category = findCategory(title);
  const [mention] = findSizeMentions(title, { category }).mentions;
  return { category: category ?? getSizeCategory(mention), ageRange: mention?.label ?? null };
}

/** Returns one-tap titles for `category`. They start with `colorName`, if given, except for books. */
export function getTitlePresets(category, colorName) {
  const titles = TITLE_PRESETS[category] ?? [];
  if (!colorName || category === 'books') return titles;
  const capitalizedColorName = colorName[0].toUpperCase() + colorName.slice(1);
  return titles.map((title) => `${capitalizedColorName} ${title.toLowerCase()}`);
}
