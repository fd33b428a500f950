import { BOOK_AND_SUPPLY_LISTINGS } from './booksAndSupplies.mjs';
import { CLOTHES_LISTINGS } from './clothes.mjs';
import { GEAR_LISTINGS } from './gear.mjs';
import { REPORTED_LISTINGS } from './reported.mjs';
import { TOY_LISTINGS } from './toys.mjs';

/**
 * Each entry is a `createItem` payload without `photoUrls`, plus `ownerName` (a first name in
 * `SEED_ACCOUNTS`), `listedAgo` (a date-fns duration), and `background` and `photos` (options of
 * `renderPhoto`).
 */
export const SEED_LISTINGS = [
  ...CLOTHES_LISTINGS,
  ...TOY_LISTINGS,
  ...GEAR_LISTINGS,
  ...BOOK_AND_SUPPLY_LISTINGS,
  ...REPORTED_LISTINGS,
];
