export const sharingCallables = {};
