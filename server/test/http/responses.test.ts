import { SERVER_TIME_HEADER } from '@tamarindo/core';
import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer({ environment: { ROLE: 'api' } });
const client = await server.signIn();

afterAll(() => server.close());

it.each([
  ['an unknown route', 'not_found', () => client.get('/unknown')],
  ['a malformed URL', 'invalid_request', () => client.get('/pictures/%ff')],
  ['malformed JSON', 'invalid_request', () => client.post('/events', Buffer.from('{'))],
  ['no body', 'invalid_request', () => client.post('/events', Buffer.from(''))],
  [
    'another content type',
    'invalid_request',
    () => client.post('/events', {}, { 'content-type': 'text/plain' }),
  ],
  [
    'a __proto__ key',
    'invalid_request',
    () => client.patch('/me', Buffer.from('{"__proto__":{}}')),
  ],
])('answers %s with the error %s', async (_name, code, sendRequest) => {
  expect((await sendRequest()).body).toEqual({ code, message: expect.any(String) });
});

it('accepts a DELETE with a JSON content type and no body', async () => {
  const { status } = await client.sendRequest(
    'DELETE',
    `/recipes/${crypto.randomUUID()}`,
    Buffer.from(''),
  );
  expect(status).toBe(204);
});

it.each(['/health', '/ready', '/me', '/unknown', '/pictures/%ff'])(
  'sends a request id and the time with %s',
  async (path) => {
    const startMs = Date.now();
    const { headers } = await server.guest.get(path);
    expect(headers.get('x-request-id')).toHaveLength(36);
    expect(Number(headers.get(SERVER_TIME_HEADER))).toBeGreaterThanOrEqual(startMs);
  },
);

it('keeps account data out of HTTP caches', async () => {
  expect((await client.get('/me')).headers.get('cache-control')).toBe('no-store');
});

it('documents the error body', async () => {
  const { paths } = (await server.guest.get('/openapi.json')).body;
  const { schema } = paths['/recipes/{id}'].put.responses.default.content['application/json'];
  expect(schema.required).toEqual(['code', 'message']);
});
