export const threadCallables = {};
