export const browseCallables = {};
