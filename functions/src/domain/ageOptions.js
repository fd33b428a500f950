import { ANY_AGE_LABEL } from './ageRange.js';

const BABY_SIZES = ['0–3M', '3–6M', '6–9M', '9–12M', '12–18M', '18–24M'];
const TODDLER_SIZES = ['2T', '3T', '4T', '5T'];
const CHILD_SIZES = ['Size 6', 'Size 7–8', 'Size 9–10', 'Size 11–13', 'Size 14–16'];
const SCHOOL_AGES = ['4–6 yrs', '7–9 yrs', '10–12 yrs', '13+ yrs'];
const GENERAL_AGES = [ANY_AGE_LABEL, '0–12M', '1–3 yrs', ...SCHOOL_AGES];

const AGE_OPTIONS_BY_CATEGORY = {
  clothes: ['NB', ...BABY_SIZES, ...TODDLER_SIZES, ...CHILD_SIZES, ANY_AGE_LABEL],
  stroller: [ANY_AGE_LABEL, '0–6M', '0–3 yrs', '6M–4 yrs'],
  car_seat: ['0–12M', '0–4 yrs', '2–6 yrs', '4–12 yrs', ANY_AGE_LABEL],
  crib: ['0–6M', '0–24M', '0–3 yrs', ANY_AGE_LABEL],
  bike: ['1–3 yrs', ...SCHOOL_AGES, ANY_AGE_LABEL],
  feeding: [ANY_AGE_LABEL, '0–6M', '6–12M', '6M–3 yrs', '1–3 yrs', '4+ yrs'],
};

/** Labels of the Browse age filter. Their intervals cover every age once. */
export const AGE_FILTER_OPTIONS = [...BABY_SIZES, '2 yrs', '3 yrs', ...SCHOOL_AGES];

/** Returns the one-tap size or age labels of the Give form. `category` may be null. */
export function getAgeOptions(category) {
  return AGE_OPTIONS_BY_CATEGORY[category] ?? GENERAL_AGES;
}
