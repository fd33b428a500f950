import { findRestrictedCategory } from './restrictedCategory.js';

const CPSC_RECALL_URL = 'https://www.cpsc.gov/Recalls';
const NHTSA_RECALL_URL = 'https://www.nhtsa.gov/recalls';
const DISCLAIMER = 'This list isn’t complete, so please check for recalls too.';

const CHECKLISTS = {
  crib: {
    id: 'crib',
    title: 'Crib safety check',
    checks: [
      { id: 'manufactureDate', label: 'Made after June 28, 2011, with fixed sides' },
      { id: 'hardware', label: 'All slats and hardware are there and tight' },
      { id: 'mattressFit', label: 'The mattress fits with no gaps' },
      { id: 'recalls', label: 'I checked it for recalls' },
    ],
    recallUrl: CPSC_RECALL_URL,
  },
  car_seat: {
    id: 'car_seat',
    title: 'Car seat safety check',
    checks: [
      { id: 'crashHistory', label: 'It has never been in a crash' },
      { id: 'expiryDate', label: 'It isn’t past its expiry date' },
      { id: 'parts', label: 'It has its label, manual and parts' },
      { id: 'recalls', label: 'I checked it for recalls' },
    ],
    recallUrl: NHTSA_RECALL_URL,
  },
};

const REMINDERS = {
  crib: {
    title: 'Before you use this crib',
    advice:
      'Check the label for a date after June 28, 2011 and any expiry date. Look for fixed sides, tight slats and hardware, and a mattress with no gaps.',
  },
  car_seat: {
    title: 'Before you use this car seat',
    advice:
      'Check the expiry date on the label, ask whether it was ever in a crash, and look for the manual and every part.',
  },
  stroller: {
    title: 'Before the first stroll',
    advice: 'Try the brakes, the harness and the frame lock.',
  },
  bike: {
    title: 'Before the first ride',
    advice: 'Try the brakes and wheels. Replace a helmet after any impact.',
  },
  feeding: {
    title: 'Before the first feed',
    advice:
      'Use new bottle nipples, skip opened or expired formula, and don’t share a single-user breast pump.',
  },
  toys: {
    title: 'Before playtime',
    advice:
      'Make sure battery doors stay shut, with no loose magnets or water beads. Keep small parts from children under 3.',
  },
  clothes: {
    title: 'Before the first wear',
    advice: 'Remove hood and neck drawstrings from outerwear in sizes 2T to 12.',
  },
};

/** Returns the checklist that the giver of `{ category, title, description }` must confirm, or null. */
export function getRequiredChecklist(listing) {
  return CHECKLISTS[findRestrictedCategory(listing)] ?? null;
}

/** Returns `{ title, text, recallUrl, isRestricted }` for `listing`, or null when none applies. */
export function getSafetyReminder(listing) {
  const checklist = getRequiredChecklist(listing);
  const reminder = REMINDERS[checklist?.id ?? listing.category];
  if (!reminder) return null;

  return {
    title: reminder.title,
    text: `${reminder.advice} ${DISCLAIMER}`,
    recallUrl: checklist?.recallUrl ?? CPSC_RECALL_URL,
    isRestricted: checklist !== null,
  };
}
