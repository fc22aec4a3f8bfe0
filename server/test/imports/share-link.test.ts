import { once } from 'node:events';
import { createServer } from 'node:http';

import { INSTAGRAM_ORIGIN } from '@tamarindo/core';
import { describe, expect, it, onTestFinished } from 'vitest';

import { resolveShareLink } from '../../src/imports/source/share-link.ts';

const SHARE_PATH = '/share/reel/AAA/';

async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return `http://127.0.0.1:${server.address().port}`;
}

/** Starts a loopback server that answers each path with a redirect target or a status. */
async function startRedirectServer(responseByPath) {
  const requestedPaths = [];
  const server = createServer(({ url }, response) => {
    requestedPaths.push(url);
    const location = responseByPath[url];
    if (typeof location === 'number') response.writeHead(location).end();
    else response.writeHead(302, { location }).end();
  }).on('connect', ({ url }, socket) => {
    requestedPaths.push(`CONNECT ${url}`);
    socket.end('HTTP/1.1 502 Bad Gateway\r\n\r\n');
  });
  return { origin: await listenOnLoopback(server), requestedPaths };
}

function resolveLink({ origin }, options = {}) {
  const { signal } = new AbortController();
  return resolveShareLink(INSTAGRAM_ORIGIN + SHARE_PATH, { origin, signal, ...options });
}

it('returns the post that the link redirects to, without tracking', async () => {
  const server = await startRedirectServer({
    [SHARE_PATH]: `${INSTAGRAM_ORIGIN}/reel/BBB/?igsh=x`,
  });
  expect(await resolveLink(server)).toBe(`${INSTAGRAM_ORIGIN}/reel/BBB/`);
});

it('follows relative redirects through a second share link', async () => {
  const server = await startRedirectServer({ [SHARE_PATH]: '/share/CCC', '/share/CCC/': '/p/BBB' });
  expect(await resolveLink(server)).toBe(`${INSTAGRAM_ORIGIN}/reel/BBB/`);
});

it('refuses a redirect that leaves Instagram, and does not follow it', async () => {
  const otherSite = await startRedirectServer({ '/share/CCC/': `${INSTAGRAM_ORIGIN}/reel/BBB/` });
  const server = await startRedirectServer({ [SHARE_PATH]: `${otherSite.origin}/share/CCC/` });
  await expect(resolveLink(server)).rejects.toMatchObject({ code: 'not_a_post' });
  expect(otherSite.requestedPaths).toEqual([]);
});

it.each([
  ['/some.cook/', 'not_a_post'],
  [SHARE_PATH, 'not_a_post'],
  ['/accounts/login/?next=/reel/BBB/', 'instagram_blocked'],
  [429, 'instagram_blocked'],
  [404, 'removed'],
  [503, 'download_failed'],
])('reports the response %s as %s', async (response, code) => {
  const server = await startRedirectServer({ [SHARE_PATH]: response });
  await expect(resolveLink(server)).rejects.toMatchObject({ code });
});

it('connects through the proxy when one is set', async () => {
  const [server, proxy] = await Promise.all([startRedirectServer({}), startRedirectServer({})]);
  await expect(resolveLink(server, { proxyUrl: proxy.origin })).rejects.toMatchObject({
    code: 'download_failed',
  });
  expect(proxy.requestedPaths).toEqual([`CONNECT ${new URL(server.origin).host}`]);
});

describe('behind a proxy that never opens its tunnel', () => {
  async function resolveThroughStalledProxy({ onConnect = () => {}, ...options }) {
    const origin = await listenOnLoopback(createServer().on('connect', onConnect));
    return resolveLink({ origin }, { proxyUrl: origin, ...options });
  }

  it('ends at the timeout', async () => {
    await expect(resolveThroughStalledProxy({ timeoutMs: 50 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  it('ends when the signal aborts', async () => {
    const controller = new AbortController();
    const resolution = resolveThroughStalledProxy({
      signal: controller.signal,
      onConnect: () => controller.abort(new Error('Cancelled')),
    });
    await expect(resolution).rejects.toThrow('Cancelled');
  });
});
