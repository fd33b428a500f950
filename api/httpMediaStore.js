import { SECOND_MS } from '@porchling/functions/domain/durations';

const REQUEST_TIMEOUT_MS = 60 * SECOND_MS;

/** Returns an ArrayBuffer, because Expo's fetch builds a Blob only through a slow extra copy. */
async function readLocalFile(uri) {
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`reading the local file at uri returned status ${response.status}`);
  }
  return response.arrayBuffer();
}

/** Resolves with the completed XMLHttpRequest, which unlike fetch reports upload progress. */
function sendRequest({ method, url, headers, body, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.responseType = 'json';
    request.timeout = REQUEST_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => {
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onload = () => resolve(request);
    request.onerror = () => reject(new Error(`media ${method} failed with a network error`));
    request.ontimeout = () =>
      reject(new Error(`media ${method} timed out after ${REQUEST_TIMEOUT_MS} ms`));
    request.send(body);
  });
}

function createResponseError(method, { status, response }) {
  const error = new Error(`media ${method} returned status ${status}`);
  const isRefusal = status < 500 && Boolean(response?.errorCode);
  return isRefusal ? Object.assign(error, { details: response }) : error;
}

/**
 * Returns the MediaStore of the `/media` endpoint. Each call makes one attempt. A refusal rejects
 * with `error.details.errorCode`; a failure that may be retried has no `details`.
 */
export function createHttpMediaStore({ auth, publicBaseUrl }) {
  async function sendAuthorizedRequest({ method, path, headers, body, onProgress }) {
    if (!auth.currentUser) throw new Error(`media ${method} requires auth.currentUser`);
    const idToken = await auth.currentUser.getIdToken();
    const request = await sendRequest({
      method,
      url: `${publicBaseUrl}${path}`,
      headers: { ...headers, Authorization: `Bearer ${idToken}` },
      body,
      onProgress,
    });
    if (request.status >= 300) throw createResponseError(method, request);
    return request.response;
  }

  return {
    /** Uploads the JPEG file at `uri`. `onProgress` receives the fraction sent, from 0 to 1. */
    async upload(uri, { onProgress } = {}) {
      const { url } = await sendAuthorizedRequest({
        method: 'POST',
        path: '/media',
        headers: { 'Content-Type': 'image/jpeg' },
        body: await readLocalFile(uri),
        onProgress,
      });
      return { url };
    },

    async remove(url) {
      await sendAuthorizedRequest({ method: 'DELETE', path: url });
    },
  };
}
