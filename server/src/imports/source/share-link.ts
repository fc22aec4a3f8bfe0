import { type ImportCause, INSTAGRAM_ORIGIN, parseInstagramUrl } from '@tamarindo/core';
import { Agent, type Dispatcher, ProxyAgent, request } from 'undici';

import { ImportError } from '../import-error.ts';

const MAX_REDIRECT_COUNT = 5;
const REQUEST_TIMEOUT_MS = 15_000;
/** Instagram answers a browser's user agent with a page instead of a redirect. */
const USER_AGENT = 'curl/7.88.1';
const LOGIN_WALL_PATH = /^\/(accounts\/login|challenge|$)/;

interface ShareLinkOptions {
  signal: AbortSignal;
  proxyUrl?: string;
  /** The server that is asked for the redirects. */
  origin?: string;
}

function classifyStatus(status: number): ImportCause {
  if (status === 404 || status === 410) return 'removed';
  return status >= 500 ? 'download_failed' : 'instagram_blocked';
}

async function requestRedirect(
  shareUrl: string,
  dispatcher: Dispatcher,
  { signal, origin = INSTAGRAM_ORIGIN }: ShareLinkOptions,
): Promise<URL> {
  const { statusCode, headers, body } = await request(origin + new URL(shareUrl).pathname, {
    dispatcher,
    headers: { 'user-agent': USER_AGENT },
    headersTimeout: REQUEST_TIMEOUT_MS,
    bodyTimeout: REQUEST_TIMEOUT_MS,
    signal,
  }).catch((error: Error) => {
    signal.throwIfAborted();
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

/** Follows a share link to the canonical URL of its post. Only share links are ever requested. */
export async function resolveShareLink(url: string, options: ShareLinkOptions): Promise<string> {
  const dispatcher = options.proxyUrl ? new ProxyAgent(options.proxyUrl) : new Agent();
  try {
    let shareUrl = url;
    for (let redirectCount = 0; redirectCount < MAX_REDIRECT_COUNT; redirectCount++) {
      const target = await requestRedirect(shareUrl, dispatcher, options);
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
  } finally {
    await dispatcher.destroy();
  }
}
