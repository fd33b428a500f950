export const suggestionCallables = {};
