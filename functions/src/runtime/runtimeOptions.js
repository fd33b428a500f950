/** For a callable whose work grows with a user's history, beyond the default 60 s timeout. */
export const LONG_RUNNING_OPTIONS = { timeoutSeconds: 540 };
