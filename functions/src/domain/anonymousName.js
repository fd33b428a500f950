/** Replaces a first name that is absent, as it is after account deletion. */
export const ANONYMOUS_NAME = 'A neighbor';
