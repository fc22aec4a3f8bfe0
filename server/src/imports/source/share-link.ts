import { type ImportCause, INSTAGRAM_ORIGIN, parseInstagramUrl } from '@tamarindo/core';
import { Agent, type Dispatcher, ProxyAgent, request } from 'undici';

import { ImportError } from '../import-error.ts';

const MAX_REDIRECT_COUNT = 5;
const DEFAULT_TIMEOUT_MS = 30_000;
/** Instagram answers a browser's user agent with a page instead of a redirect. */
const USER_AGENT = 'curl/7.88.1';
const LOGIN_WALL_PATH = /^\/(accounts\/login|challenge|$)/;

interface ShareLinkOptions {
  signal: AbortSignal;
  proxyUrl?: string;
  /** The server that is asked for the redirects. */
  origin?: string;
  /** The deadline for all redirects together. */
  timeoutMs?: number;
}

function classifyStatus(status: number): ImportCause {
  if (status === 404 || status === 410) return 'removed';
  return status >= 500 ? 'download_failed' : 'instagram_blocked';
}

async function requestRedirect(
  shareUrl: string,
  dispatcher: Dispatcher,
  origin: string,
): Promise<URL> {
  const { statusCode, headers, body } = await request(origin + new URL(shareUrl).pathname, {
    dispatcher,
    headers: { 'user-agent': USER_AGENT },
  }).catch((error: Error) => {
    throw new ImportError('download_failed', `The share link request failed: ${error.message}`);
  });
  await body.dump();

  const { location } = headers;
  if (typeof location !== 'string' || !URL.canParse(location, shareUrl)) {
    const message = `The share link answered ${statusCode} without a redirect`;
    throw new ImportError(classifyStatus(statusCode), message);
  }
  return new URL(location, shareUrl);
}

async function followRedirects(
  url: string,
  dispatcher: Dispatcher,
  origin: string,
): Promise<string> {
  let shareUrl = url;
  for (let redirectCount = 0; redirectCount < MAX_REDIRECT_COUNT; redirectCount++) {
    const target = await requestRedirect(shareUrl, dispatcher, origin);
    if (target.origin === INSTAGRAM_ORIGIN && LOGIN_WALL_PATH.test(target.pathname)) {
      throw new ImportError('instagram_blocked', 'The share link redirects to the login page');
    }
    const link = parseInstagramUrl(target.href);
    if (!link.isValid) {
      throw new ImportError('not_a_post', `The share link's target is refused: ${link.problem}`);
    }
    if (link.postCode !== null) return link.url;
    shareUrl = link.url;
  }
  throw new ImportError('not_a_post', `The share link exceeds ${MAX_REDIRECT_COUNT} redirects`);
}

/** Follows a share link to the canonical URL of its post. Only share links are ever requested. */
export async function resolveShareLink(
  url: string,
  { signal, proxyUrl, origin = INSTAGRAM_ORIGIN, timeoutMs = DEFAULT_TIMEOUT_MS }: ShareLinkOptions,
): Promise<string> {
  signal.throwIfAborted();
  const dispatcher = proxyUrl ? new ProxyAgent(proxyUrl) : new Agent();
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const cancelSignal = AbortSignal.any([signal, timeoutSignal]);
  // undici applies a request's own signal and timeouts only once the proxy has opened its tunnel.
  const handleAbort = (): void => void dispatcher.destroy();
  cancelSignal.addEventListener('abort', handleAbort);
  try {
    return await followRedirects(url, dispatcher, origin);
  } catch (error) {
    signal.throwIfAborted();
    if (!timeoutSignal.aborted) throw error;
    throw new ImportError('timeout', `The share link timed out after ${timeoutMs} ms`);
  } finally {
    cancelSignal.removeEventListener('abort', handleAbort);
    await dispatcher.destroy();
  }
}
