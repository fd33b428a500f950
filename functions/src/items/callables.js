export const itemCallables = {};
