import {
  addPhotos,
  createDraft,
  createDraftFromListing,
  editField,
  removePhoto,
  resolveDraft,
  updatePhoto,
} from '../../utils/listingDraft';

const COAT_ANALYSIS = { title: 'Winter coat', category: 'clothes', ageRange: '3T' };

function createTitledDraft(title, defaults) {
  return editField(createDraft('item', defaults), 'title', title);
}

function createAcknowledgedDraft() {
  return createDraftFromListing('item', {
    title: 'Blue and gray',
    description: '',
    category: 'car_seat',
    ageRange: '2–6 yrs',
    condition: 'good',
    photoUrls: [],
    safetyAck: true,
  });
}

function addAnalyzedPhoto(draft, analysis) {
  return updatePhoto(addPhotos(draft, [{ id: 'photo' }]), 'photo', { analysis });
}

describe('suggestions', () => {
  test.each([
    ['graco snugride', { category: 'car_seat' }],
    ['3t winter coat', { category: 'clothes', ageRange: '3T' }],
    ['Something lovely', {}],
  ])('the typed title "%s" suggests %j', (title, expectedSuggestions) => {
    expect(resolveDraft(createTitledDraft(title)).suggestions).toEqual(expectedSuggestions);
  });

  test.each(['Something lovely', ''])('a photo does not replace the typed title "%s"', (title) => {
    const draft = addAnalyzedPhoto(createTitledDraft(title), COAT_ANALYSIS);

    expect(resolveDraft(draft).values).toMatchObject({ ...COAT_ANALYSIS, title });
  });

  test('a title does not replace a chosen category', () => {
    const draft = editField(editField(createDraft('item'), 'category', 'toys'), 'title', 'Coat');

    expect(resolveDraft(draft).values.category).toBe('toys');
  });

  test('removing a photo removes its suggestions', () => {
    const draft = removePhoto(addAnalyzedPhoto(createDraft('item'), COAT_ANALYSIS), 'photo');

    expect(resolveDraft(draft).suggestions).toEqual({});
  });

  test('a default size is dropped when the title suggests another category', () => {
    const draft = createTitledDraft('Balance bike', { category: 'clothes', ageRange: '3T' });

    expect(resolveDraft(draft).values).toMatchObject({ category: 'bike', ageRange: '' });
  });
});

describe('safety checks', () => {
  test('an edit that keeps the category keeps the acknowledgement', () => {
    const draft = editField(createAcknowledgedDraft(), 'condition', 'fair');

    expect(resolveDraft(draft).values.safetyAck).toBe(true);
  });

  test('changing the category and changing it back clears every check', () => {
    const cribDraft = editField(createAcknowledgedDraft(), 'category', 'crib');
    const draft = editField(cribDraft, 'category', 'car_seat');

    expect(resolveDraft(draft)).toMatchObject({ uncheckedCount: 4, values: { safetyAck: false } });
  });

  test('a crib under another category needs the crib checklist', () => {
    const draft = editField(createTitledDraft('White crib'), 'category', 'other');

    expect(resolveDraft(draft).checklist.id).toBe('crib');
  });
});

test('addPhotos keeps the first 6 photos', () => {
  const photos = Array.from({ length: 8 }, (_, index) => ({ id: `photo-${index}` }));

  expect(addPhotos(createDraft('item'), photos).photos).toEqual(photos.slice(0, 6));
});
