// Makes the browser report no connection, and fails the app's requests, while airplane mode is on.
import { PHONE_URL } from './phone-client';
import { usePhoneState } from './phone-state';

/** Browsers refuse port 1 without connecting. */
const UNREACHABLE_URL = 'http://127.0.0.1:1';

function isBlocked(url: string | URL | Request): boolean {
  const { origin } = new URL(url instanceof Request ? url.url : url, location.href);
  return usePhoneState.getState().isAirplaneMode && ![location.origin, PHONE_URL].includes(origin);
}

export function isBrowserOnline(): boolean {
  return Reflect.get(Navigator.prototype, 'onLine', navigator);
}

const browserFetch = window.fetch;
window.fetch = (url, options) => browserFetch(isBlocked(url) ? UNREACHABLE_URL : url, options);

const openRequest = XMLHttpRequest.prototype.open;
XMLHttpRequest.prototype.open = function (method: string, url: string | URL): void {
  openRequest.call(this, method, isBlocked(url) ? UNREACHABLE_URL : String(url), true);
};

Object.defineProperty(navigator, 'onLine', {
  get: () => isBrowserOnline() && !usePhoneState.getState().isAirplaneMode,
});

usePhoneState.subscribe(({ isAirplaneMode }, previousState) => {
  if (isAirplaneMode !== previousState.isAirplaneMode) {
    window.dispatchEvent(new Event(isAirplaneMode ? 'offline' : 'online'));
  }
});
