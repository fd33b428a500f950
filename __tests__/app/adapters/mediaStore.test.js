import { createHttpMediaStore } from '../../../api/httpMediaStore';

const FILE_URI = 'file:///cache/photo.jpg';
const FILE_BYTES = [0xff, 0xd8, 0xff, 0xd9];
const PHOTO_URL = `/media/${'a'.repeat(32)}`;
const SIGNED_IN_USER = { getIdToken: async () => 'id-token' };

function createResponder(status, response = null) {
  return (request) => Object.assign(request, { status, response }).onload();
}

/** Returns a store whose XMLHttpRequests are recorded in `requests` and passed to `handleRequest`. */
function createStore({
  handleRequest = createResponder(201, { url: PHOTO_URL }),
  currentUser = SIGNED_IN_USER,
  fileStatus = 200,
} = {}) {
  const requests = [];
  globalThis.XMLHttpRequest = class {
    headers = {};
    upload = {};

    open(method, url) {
      Object.assign(this, { method, url });
    }

    setRequestHeader(name, value) {
      this.headers[name] = value;
    }

    send(body) {
      requests.push(Object.assign(this, { body }));
      handleRequest(this);
    }
  };
  globalThis.fetch = jest.fn(
    async () => new Response(Uint8Array.from(FILE_BYTES), { status: fileStatus }),
  );
  const mediaStore = createHttpMediaStore({
    auth: { currentUser },
    publicBaseUrl: 'https://porchling.example',
  });
  return { mediaStore, requests };
}

test("upload posts the file's bytes with the user's ID token", async () => {
  const { mediaStore, requests } = createStore();

  await mediaStore.upload(FILE_URI);

  expect(fetch).toHaveBeenCalledWith(FILE_URI);
  expect(requests).toMatchObject([
    {
      method: 'POST',
      url: 'https://porchling.example/media',
      headers: { Authorization: 'Bearer id-token', 'Content-Type': 'image/jpeg' },
    },
  ]);
  expect([...new Uint8Array(requests[0].body)]).toEqual(FILE_BYTES);
});

test("upload returns the stored photo's URL", async () => {
  expect(await createStore().mediaStore.upload(FILE_URI)).toEqual({ url: PHOTO_URL });
});

test('upload reports progress as a fraction once the total is known', async () => {
  const { mediaStore } = createStore({
    handleRequest(request) {
      request.upload.onprogress({ loaded: 0, total: 0 });
      request.upload.onprogress({ loaded: 1, total: 4 });
      request.upload.onprogress({ loaded: 4, total: 4 });
      createResponder(201, { url: PHOTO_URL })(request);
    },
  });
  const onProgress = jest.fn();

  await mediaStore.upload(FILE_URI, { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
});

test("a refused upload rejects with the server's details", async () => {
  const details = { errorCode: 'quota-exceeded', quotaName: 'photos' };
  const { mediaStore } = createStore({ handleRequest: createResponder(429, details) });

  await expect(mediaStore.upload(FILE_URI)).rejects.toMatchObject({ details });
});

test.each([
  ['a server error', createResponder(500, { errorCode: 'internal' })],
  ['a 429 response without JSON', createResponder(429)],
  ['a network error', (request) => request.onerror()],
  ['a timeout', (request) => request.ontimeout()],
])('%s rejects without details after one attempt', async (_description, handleRequest) => {
  const { mediaStore, requests } = createStore({ handleRequest });

  await expect(mediaStore.upload(FILE_URI)).rejects.not.toHaveProperty('details');
  expect(requests).toHaveLength(1);
});

test('upload sends nothing when the local file is missing', async () => {
  const { mediaStore, requests } = createStore({ fileStatus: 404 });

  await expect(mediaStore.upload(FILE_URI)).rejects.toThrow('status 404');
  expect(requests).toEqual([]);
});

test('upload sends nothing without a signed-in user', async () => {
  const { mediaStore, requests } = createStore({ currentUser: null });

  await expect(mediaStore.upload(FILE_URI)).rejects.toThrow('requires auth.currentUser');
  expect(requests).toEqual([]);
});

test("remove deletes the photo with the user's ID token", async () => {
  const { mediaStore, requests } = createStore({ handleRequest: createResponder(204) });

  await mediaStore.remove(PHOTO_URL);

  expect(requests).toMatchObject([
    {
      method: 'DELETE',
      url: `https://porchling.example${PHOTO_URL}`,
      headers: { Authorization: 'Bearer id-token' },
    },
  ]);
});
