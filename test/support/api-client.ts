import { randomUUID } from 'node:crypto';

/** A JSON client whose calls resolve to `{ status, headers, body }`. A Buffer is sent unchanged. */
export function createApiClient(baseUrl, token = undefined) {
  async function sendRequest(method, path, body = undefined, headers = {}) {
    const response = await fetch(new URL(path, baseUrl), {
      method,
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}`, 'x-timezone': 'UTC' }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    sendRequest,
    get: (path, headers = {}) => sendRequest('GET', path, undefined, headers),
    post: (path, body, headers = {}) => sendRequest('POST', path, body, headers),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export function generateEmail() {
  return `cook-${randomUUID().slice(0, 8)}@example.com`;
}

export function findLatestCode(inbox, email) {
  return inbox.mails.findLast((mail) => mail.to === email)?.code;
}

/** Signs in by mailed code, and returns a client with the session's `token` and `user`. */
export async function signInByMail(baseUrl, inbox, email = generateEmail()) {
  const guest = createApiClient(baseUrl);
  await guest.post('/auth/code', { email });
  const { status, body } = await guest.post('/auth/session', {
    email,
    code: findLatestCode(inbox, email),
  });
  if (status !== 200) throw new Error(`Sign-in as ${email} failed with ${status} ${body.code}`);
  return { ...createApiClient(baseUrl, body.token), token: body.token, user: body.user };
}
