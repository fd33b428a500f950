/**
 * A draft is `{ itemId, defaults, edits, photos, checkedIds }`. A field's value is the user's entry
 * in `edits`, else a suggestion, else its entry in `defaults`, so a suggestion cannot replace an edit.
 *
 * A photo is `{ id, uri?, jpegUri?, url?, analysis? }`: the picked file, its converted copy, its
 * path on the server and the result of `suggestListingDetails`. Only a picked photo has a `uri`.
 */
import { getAgeOptions } from '@porchling/functions/domain/ageOptions';
import { ANY_AGE_LABEL } from '@porchling/functions/domain/ageRange';
import { MAX_PHOTO_COUNT, TEXT_LIMITS } from '@porchling/functions/domain/limits';
import { getRequiredChecklist } from '@porchling/functions/domain/safetyGuidance';
import { suggestFromTitle } from '@porchling/functions/domain/titleSuggestions';

const EMPTY_FIELDS = { title: '', description: '', category: null, condition: 'good' };
const SUGGESTED_FIELD_NAMES = ['title', 'category', 'ageRange'];

export function createDraft(itemId, defaults = {}) {
  return { itemId, defaults, edits: {}, photos: [], checkedIds: [] };
}

/** Returns a draft that holds the fields, photos and safety acknowledgement of `listing`. */
export function createDraftFromListing(itemId, listing) {
  const { title, description, category, ageRange, condition, photoUrls, safetyAck } = listing;
  const acknowledgedChecklist = safetyAck ? getRequiredChecklist(listing) : null;
  return {
    ...createDraft(itemId),
    edits: { title, description, category, ageRange, condition },
    photos: photoUrls.map((url) => ({ id: url, url })),
    checkedIds: acknowledgedChecklist?.checks.map((check) => check.id) ?? [],
  };
}

/** Returns the suggested value of each unedited field. The typed title outranks the photos. */
function collectSuggestions({ edits, photos }) {
  const typedTitle = (edits.title ?? '').slice(0, TEXT_LIMITS.title.max);
  const sources = [suggestFromTitle(typedTitle), ...photos.map((photo) => photo.analysis)];
  const suggestions = {};
  for (const name of SUGGESTED_FIELD_NAMES) {
    const value = sources.find((source) => source?.[name])?.[name];
    if (value && !(name in edits)) suggestions[name] = value;
  }
  return suggestions;
}

/** A default size applies only to its own category. Categories without sizes start at any age. */
function getDefaultAgeRange(defaults, category) {
  if (category === defaults.category) return defaults.ageRange;
  return category && getAgeOptions(category)[0] === ANY_AGE_LABEL ? ANY_AGE_LABEL : '';
}

/** Returns `{ values, suggestions, checklist, uncheckedCount }`. `values` are the form's fields. */
export function resolveDraft(draft) {
  const { defaults, edits, checkedIds } = draft;
  const suggestions = collectSuggestions(draft);
  const fields = { ...EMPTY_FIELDS, ...defaults, ...suggestions, ...edits };
  const ageRange =
    edits.ageRange ?? suggestions.ageRange ?? getDefaultAgeRange(defaults, fields.category);
  const checklist = getRequiredChecklist(fields);
  const uncheckedCount = checklist ? checklist.checks.length - checkedIds.length : 0;
  const safetyAck = checklist !== null && uncheckedCount === 0;
  return { values: { ...fields, ageRange, safetyAck }, suggestions, checklist, uncheckedCount };
}

/** Returns "suggestion" or "default" for a value that the user has not entered, else null. */
export function getValueSource({ defaults, edits, suggestions, values }, name) {
  if (name in suggestions) return 'suggestion';
  return !(name in edits) && values[name] === defaults[name] ? 'default' : null;
}

/** Merges `changes` into `draft`, and clears `checkedIds` if the category or checklist changes. */
function applyDraftChanges(draft, changes) {
  const nextDraft = { ...draft, ...changes };
  const [previous, next] = [draft, nextDraft].map(resolveDraft);
  const isSameChecklist =
    previous.values.category === next.values.category && previous.checklist === next.checklist;
  return isSameChecklist ? nextDraft : { ...nextDraft, checkedIds: [] };
}

export function editField(draft, name, value) {
  return applyDraftChanges(draft, { edits: { ...draft.edits, [name]: value } });
}

export function setSafetyCheck(draft, checkId, isChecked) {
  const otherIds = draft.checkedIds.filter((id) => id !== checkId);
  return { ...draft, checkedIds: isChecked ? [...otherIds, checkId] : otherIds };
}

export function addPhotos(draft, photos) {
  return applyDraftChanges(draft, {
    photos: [...draft.photos, ...photos].slice(0, MAX_PHOTO_COUNT),
  });
}

export function updatePhoto(draft, photoId, changes) {
  return applyDraftChanges(draft, {
    photos: draft.photos.map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)),
  });
}

export function removePhoto(draft, photoId) {
  return applyDraftChanges(draft, { photos: draft.photos.filter(({ id }) => id !== photoId) });
}

export function setCoverPhoto(draft, photoId) {
  const coverPhoto = draft.photos.find(({ id }) => id === photoId);
  const otherPhotos = draft.photos.filter((photo) => photo !== coverPhoto);
  return applyDraftChanges(draft, { photos: [coverPhoto, ...otherPhotos] });
}

/** Clears the `url` of each picked photo, so that it uploads again. */
export function resetUploads(draft) {
  const photos = draft.photos.map((photo) => (photo.uri ? { ...photo, url: null } : photo));
  return { ...draft, photos };
}
