import { findBannedProduct } from '../../functions/src/domain/productSafety.js';
import {
  getRequiredChecklist,
  getSafetyReminder,
} from '../../functions/src/domain/safetyGuidance.js';

describe('findBannedProduct', () => {
  test.each([
    ['Maple dropside crib', 'dropSideCrib'],
    ['Crib with a side that drops down', 'dropSideCrib'],
    ['Not used drop side crib', 'dropSideCrib'],
    ['Rock ‘N Play™', 'rockNPlay'],
    ['No stains. RockNPlay', 'rockNPlay'],
    ['Rock & Play with vibration', 'rockNPlay'],
    ['Ingenuity rocking sleeper', 'rockingSleeper'],
    ['Incline baby napper', 'inclinedSleeper'],
    ['Crib set with quilt, skirt and bumper', 'cribBumper'],
    ['Padded mesh crib bumper', 'cribBumper'],
    ['Gray bumper pads', 'cribBumper'],
    ['B o p p y lounger', 'boppyLounger'],
    ['Boppy® lounger', 'boppyLounger'],
    ['Newborn lounger by Boppy', 'boppyLounger'],
  ])('identifies %j as %s', (text, productId) => {
    expect(findBannedProduct(text)).toMatchObject({ productId });
  });

  test.each([
    'Mesh crib bumper',
    'Crib bedding set, no bumper',
    'Crib sheets (bumper not included)',
    'Crib without bumpers or drop sides',
    'Crib doesn’t have a drop side',
    'Non drop-side crib',
    'This is NOT the recalled Rock n Play',
    'Bumper car ride-on',
    'Wagon with drop side',
    'Doll’s drop-side crib',
    'Kids love to rock and play on this horse',
    'Bedside sleeper',
    'Boppy pillow cover',
  ])('returns null for %j', (text) => {
    expect(findBannedProduct(text)).toBeNull();
  });
});

describe('getRequiredChecklist', () => {
  test.each(['crib', 'car_seat'])('returns the checklist of category %s', (category) => {
    expect(getRequiredChecklist({ category }).id).toBe(category);
  });

  test.each([
    ['4-in-1 convertible crib', '', 'crib'],
    ['Crib with mattress', '', 'crib'],
    ['Crib mattress and crib', '', 'crib'],
    ['Ready to use crib', '', 'crib'],
    ['Nursery set', 'Dresser, crib and glider', 'crib'],
    ['Baby bed with mattress', 'Pine crib, barely used', 'crib'],
    ['3 in 1 carseat', '', 'car_seat'],
    ['Stroller with car seat', '', 'car_seat'],
    ['Chicco KeyFit 30', '', 'car_seat'],
    ['High back booster', '', 'car_seat'],
    ['Travel system', 'Stroller plus infant car seat and base', 'car_seat'],
  ])('detects %j described as %j as a %s', (title, description, expectedId) => {
    expect(getRequiredChecklist({ category: 'other', title, description }).id).toBe(expectedId);
  });

  test.each([
    ['3 crib sheets', ''],
    ['Crib and toddler bed sheets', ''],
    ['Doll’s crib', 'A sweet wooden crib.'],
    ['Crib for 18 inch dolls', ''],
    ['Mobile for a crib', ''],
    ['Cribbage board', ''],
    ['Car seat travel bag', ''],
    ['Stroller with car seat adapter', ''],
    ['Booster seat for a dining chair', ''],
    ['Stroller', 'Works with Graco car seats'],
    ['Stroller', 'Car seat not included'],
    ['Sound machine', 'Clips onto the crib'],
    ['Little People house', 'Includes crib, table and chairs'],
  ])('returns null for %j described as %j', (title, description) => {
    expect(getRequiredChecklist({ category: 'other', title, description })).toBeNull();
  });
});

describe('getSafetyReminder', () => {
  const categories = ['crib', 'car_seat', 'stroller', 'bike', 'feeding', 'toys', 'clothes'];

  test.each(categories)('states that the %s reminder is incomplete', (category) => {
    expect(getSafetyReminder({ category }).text).toContain('isn’t complete');
  });

  test.each(categories)('does not call an item in %s safe', (category) => {
    const { title, text } = getSafetyReminder({ category });

    expect(`${title} ${text}`).not.toMatch(/\bsafe\b/i);
  });

  test('links a car seat in another category to NHTSA', () => {
    expect(getSafetyReminder({ category: 'stroller', title: 'Infant car seat' })).toMatchObject({
      recallUrl: 'https://www.nhtsa.gov/recalls',
      isRestricted: true,
    });
  });

  test('links an unrestricted category to CPSC', () => {
    expect(getSafetyReminder({ category: 'toys', title: 'Stacking cups' })).toMatchObject({
      recallUrl: 'https://www.cpsc.gov/Recalls',
      isRestricted: false,
    });
  });

  test('returns null for books', () => {
    expect(getSafetyReminder({ category: 'books', title: 'Board books' })).toBeNull();
  });
});
