export const locationCallables = {};
