export const deletionCallables = {};
