import { MAX_ALERT_COUNT } from '@porchling/functions/domain/limits';

export const OFFLINE_MESSAGE = 'You’re offline. Reconnect to continue.';
export const SUSPENDED_MESSAGE = 'Your account is suspended.';
export const UNREACHABLE_MESSAGE =
  'We couldn’t reach Porchling. Check your connection and try again.';
export const REFUSED_MESSAGE = 'That’s no longer available to you, so we’ve refreshed.';
export const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

/** The text that users read for each `errorCode`. */
export const ERROR_MESSAGES = {
  'account-deleting': 'This account is being deleted.',
  'account-disabled': 'This account has been turned off. Please contact support.',
  'account-suspended': 'Your account is suspended, so you can’t give, request or chat.',
  'alert-limit-reached': `You can have up to ${MAX_ALERT_COUNT} alerts. Remove one to add another.`,
  'camera-unavailable': 'We couldn’t open the camera. Please choose a photo from your library.',
  'email-unavailable': 'We couldn’t send the email just now. Please try again.',
  'invalid-payload': 'Something in that doesn’t look right. Please check it and try again.',
  'item-already-passed-on': 'You’ve already passed this one on.',
  'item-already-posted':
    'This draft was already posted, and that listing can’t be changed now. Discard the draft to start a new one.',
  'item-hidden': 'A moderator hid this listing, so it can’t be listed again.',
  'item-id-taken': 'We couldn’t post this draft. Please start a new one.',
  'item-not-found': 'This item is no longer here.',
  'item-not-received': 'You can pass on only items that you received.',
  'item-status-mismatch': 'This item has just changed. Take another look.',
  'item-unavailable': 'This item is no longer available.',
  'journey-not-found': 'We couldn’t find this item’s journey.',
  'listener-timeout': 'This is taking longer than it should. Check your connection and try again.',
  'location-denied': 'Location is off for Porchling. A ZIP or neighborhood works just as well.',
  'location-unavailable':
    'We couldn’t find your location. A ZIP or neighborhood works just as well.',
  'message-not-found': 'That message is no longer here.',
  'moderator-required': 'Only moderators can do that.',
  'own-account': 'You can’t report or block yourself.',
  'own-item': 'This is your own listing.',
  'photo-format-unsupported': 'That file isn’t a photo we can use. Please choose another.',
  'photo-in-use': 'That photo is part of a listing. Edit the listing to remove it.',
  'photo-not-found': 'One of these photos has expired. Please remove it and add it again.',
  'photo-too-large': 'That photo is too large. Please choose a smaller one.',
  'photo-unreadable': 'We couldn’t read that photo. Please choose another.',
  'pickup-completed': 'This pickup has already happened.',
  'pickup-time-changed': 'The time has just changed. Take another look.',
  'pickup-time-passed': 'That time has already passed. Please pick a later one.',
  'pickup-time-too-far': 'Please pick a time in the next 30 days.',
  'profile-required': 'Finish setting up your profile first.',
  'quota-exceeded': 'You’ve reached today’s limit. Please try again tomorrow.',
  'renewal-not-due': 'This listing is still fresh. You can renew it after two weeks.',
  'report-id-taken': 'We couldn’t send this report. Please close it and try again.',
  'report-not-found': 'That report is no longer here.',
  'request-not-found': 'That request is no longer here.',
  'request-not-pending': 'That request is no longer open.',
  'sign-in-attempts-exceeded': 'That was too many tries. Please ask for a new code.',
  'sign-in-code-expired': 'That code has expired or was already used. Please ask for a new one.',
  'sign-in-code-incorrect': 'That code isn’t right. Check the newest email and try again.',
  'sign-in-code-too-soon':
    'We’ve just sent you an email. Please wait a minute before asking again.',
  'sign-in-provider-mismatch':
    'That address already has an account. Enter it below and we’ll email you a sign-in link.',
  'sign-in-required': 'Please sign in to continue.',
  'thread-closed': 'This chat has ended.',
  'thread-not-found': 'This chat is no longer here.',
  'thread-role-mismatch': 'Only the other family can do that.',
  'upload-failed': 'Upload failed, try again',
  'user-not-found': 'This family is no longer on Porchling.',
};

/** What each daily quota counts, as it reads in "today’s limit of 60 listings". */
export const QUOTA_NOUNS = {
  photos: 'photos',
  listings: 'listings',
  requests: 'requests',
  reports: 'reports',
  signInEmails: 'sign-in emails',
};
