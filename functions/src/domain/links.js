export const APP_URL_SCHEME = 'porchling';

export const SIGN_IN_PATH = '/sign-in';
export const FAVICON_PATH = '/favicon.svg';

export function buildSharePath(slug) {
  return `/s/${slug}`;
}

export function buildSignInPath({ email, code }) {
  return `${SIGN_IN_PATH}?${new URLSearchParams({ email, code })}`;
}

/** Appends `path` to `publicBaseUrl`. `new URL(path, base)` would drop the base's path prefix. */
export function buildPublicUrl({ publicBaseUrl }, path) {
  return `${publicBaseUrl}${path}`;
}

/** Returns the URL scheme form of `path`. A universal link does not open from its own domain. */
export function buildAppUrl(path) {
  return `${APP_URL_SCHEME}:/${path}`;
}

export function buildPlayStoreUrl({ androidPackageName }) {
  return `https://play.google.com/store/apps/details?id=${androidPackageName}`;
}
