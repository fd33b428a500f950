import {
  ERROR_MESSAGES,
  QUOTA_NOUNS,
  REFUSED_MESSAGE,
  UNEXPECTED_MESSAGE,
  UNREACHABLE_MESSAGE,
} from '../constants/errorMessages';

// The Functions SDK reports a failed fetch as "functions/internal".
const NETWORK_ERROR_CODES = [
  'auth/network-request-failed',
  'auth/timeout',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'unavailable',
];

/** Returns an Error that carries `errorCode` in the same field as a callable's refusal. */
export function createCodedError(errorCode, message) {
  return Object.assign(new Error(message), { details: { errorCode } });
}

/** Like `createCodedError`, for a native module's failure, which the crash reporter also receives. */
export function createNativeError(errorCode, message) {
  return Object.assign(createCodedError(errorCode, message), { isNativeFailure: true });
}

export function getErrorCode(error) {
  return error?.details?.errorCode ?? null;
}

export function isNetworkError(error) {
  return !getErrorCode(error) && NETWORK_ERROR_CODES.includes(error.code);
}

export function isPermissionError(error) {
  return error.code === 'permission-denied' || error.code === 'functions/permission-denied';
}

/** Reports `error` unless it is a refusal or a network failure, neither of which is a defect. */
export function reportUnexpectedError(crashReporter, error) {
  const isExpected = getErrorCode(error) || isNetworkError(error) || isPermissionError(error);
  if (error.isNativeFailure || !isExpected) crashReporter.captureException(error);
}

/** Returns the user-facing text for `error`. */
export function getErrorMessage(error) {
  const { errorCode, quotaName, limit } = error.details ?? {};
  if (QUOTA_NOUNS[quotaName]) {
    return `You’ve reached today’s limit of ${limit} ${QUOTA_NOUNS[quotaName]}. Please try again tomorrow.`;
  }
  if (ERROR_MESSAGES[errorCode]) return ERROR_MESSAGES[errorCode];
  if (isNetworkError(error)) return UNREACHABLE_MESSAGE;
  if (isPermissionError(error)) return REFUSED_MESSAGE;
  return UNEXPECTED_MESSAGE;
}
