export const alertCallables = {};
