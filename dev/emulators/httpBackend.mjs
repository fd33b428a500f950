import { getFunctionUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from './emulatorSettings.mjs';
import { buildProfile, SAMPLE_PHOTO_BYTES } from './scenarios.mjs';
import { buildUnsignedIdToken } from './unsignedIdToken.mjs';

const AUTH_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1`;
const DOCUMENTS_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;
const FIRESTORE_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/${DOCUMENTS_PATH}`;

/** The Firestore emulator applies no rules to this bearer token. */
const ADMIN_TOKEN = 'owner';

async function sendRequest(
  url,
  { method = 'POST', idToken, json, body = JSON.stringify(json), contentType = 'application/json' },
) {
  const authorization = idToken && { Authorization: `Bearer ${idToken}` };
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': contentType, ...authorization },
    body,
  });
  const text = await response.text();
  if (response.ok) return JSON.parse(text);
  throw new Error(`${method} ${url} returned status ${response.status}: ${text}`);
}

function encodeValue(value) {
  return typeof value === 'string' ? { stringValue: value } : { timestampValue: value };
}

/** Sets string or Date `values` on the document at `path`, and `timestampFields` to the request time. */
function writeDocument(idToken, path, values, timestampFields = []) {
  const fields = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, encodeValue(value)]),
  );
  const write = {
    update: { name: `${DOCUMENTS_PATH}/${path}`, fields },
    updateMask: { fieldPaths: Object.keys(fields) },
    updateTransforms: timestampFields.map((fieldPath) => ({
      fieldPath,
      setToServerValue: 'REQUEST_TIME',
    })),
  };
  return sendRequest(`${FIRESTORE_URL}:commit`, { idToken, json: { writes: [write] } });
}

/** Returns a user who reaches the Functions and Firestore emulators over HTTP, as the app does. */
export function createHttpClient({ userId = null, idToken = null } = {}) {
  return {
    id: userId,
    async callFunction(name, payload = {}) {
      const { result } = await sendRequest(getFunctionUrl(name), {
        idToken,
        json: { data: payload },
      });
      return result;
    },
    async uploadPhoto(imageBytes = SAMPLE_PHOTO_BYTES) {
      const uploadUrl = `${getFunctionUrl('handleHttpRequest')}/media`;
      const { url } = await sendRequest(uploadUrl, {
        idToken,
        body: imageBytes,
        contentType: 'image/jpeg',
      });
      return url;
    },
    async sendMessage(threadId, text) {
      const messageId = crypto.randomUUID();
      const message = { threadId, senderId: userId, text };
      await writeDocument(idToken, `threads/${threadId}/messages/${messageId}`, message, [
        'sentAt',
      ]);
      return messageId;
    },
  };
}

/** Signs in as `email`, creating an Auth user without a profile if there is none. */
export async function signInOverHttp(email = `${crypto.randomUUID()}@example.com`) {
  const { localId, idToken } = await sendRequest(
    `${AUTH_URL}/accounts:signInWithIdp?key=emulator-key`,
    {
      json: {
        postBody: `providerId=google.com&id_token=${encodeURIComponent(buildUnsignedIdToken(email))}`,
        requestUri: 'http://localhost',
        returnSecureToken: true,
      },
    },
  );
  return { ...createHttpClient({ userId: localId, idToken }), email };
}

export async function createHttpMember({ email, ...profileOverrides } = {}) {
  const account = await signInOverHttp(email);
  const profile = buildProfile(profileOverrides);
  await account.callFunction('saveProfile', profile);
  return { ...account, ...profile };
}

/** Sets server-only string fields of `member`, such as `{ role: 'moderator' }`. */
export function setUserFields(member, stringFields) {
  return writeDocument(ADMIN_TOKEN, `users/${member.id}`, stringFields);
}

/** Sets server-only Date fields of the document at `path`, such as an item's `listedAt`. */
export function setDocumentTimes(path, dateFields) {
  return writeDocument(ADMIN_TOKEN, path, dateFields);
}

export function deleteDocument(path) {
  return sendRequest(`${FIRESTORE_URL}/${path}`, { method: 'DELETE', idToken: ADMIN_TOKEN });
}
