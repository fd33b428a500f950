import { AGE_FILTER_OPTIONS } from '@porchling/functions/domain/ageOptions';
import { ANY_AGE_LABEL } from '@porchling/functions/domain/ageRange';
import { CATEGORIES } from '@porchling/functions/domain/categories';

export const CATEGORY_OPTIONS = [
  { value: null, label: 'All' },
  ...Object.entries(CATEGORIES).map(([value, { label }]) => ({ value, label })),
];

export const AGE_OPTIONS = [
  { value: null, label: ANY_AGE_LABEL },
  ...AGE_FILTER_OPTIONS.map((label) => ({ value: label, label })),
];
