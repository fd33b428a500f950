export const moderationCallables = {};
