/** Per function. A new project's Cloud Run quota can refuse a deployment with a higher value. */
export const MAX_INSTANCE_COUNT = 10;

/** For a callable whose work grows with a user's history, beyond the default 60 s timeout. */
const LONG_RUNNING_OPTIONS = { timeoutSeconds: 540 };

/** By callable name, the options that differ from the defaults. */
export const RUNTIME_OPTIONS = {
  deleteAccount: LONG_RUNNING_OPTIONS,
  moderateReport: LONG_RUNNING_OPTIONS,
  // An instance has one OCR worker, which occupies a whole CPU while it reads a photo.
  suggestListingDetails: { memory: '1GiB', cpu: 1, concurrency: 1, timeoutSeconds: 30 },
};
