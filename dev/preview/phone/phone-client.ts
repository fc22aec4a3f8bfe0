import type { PhoneMessages, PreviewConfig } from '../../phone-protocol';
import { usePhoneState } from './phone-state';

/** An exported preview is served by the phone server itself. */
export const PHONE_URL = process.env.EXPO_PUBLIC_PHONE_URL ?? location.origin;

export async function fetchPreviewConfig(): Promise<PreviewConfig> {
  const response = await fetch(`${PHONE_URL}/phones/config`);
  return response.json();
}

export async function fetchPhoneMessages(): Promise<PhoneMessages> {
  const response = await fetch(`${PHONE_URL}/phones/${usePhoneState.getState().phoneId}/messages`);
  return response.json();
}

export async function uploadAlerts(): Promise<void> {
  const { phoneId, alerts } = usePhoneState.getState();
  await fetch(`${PHONE_URL}/phones/${phoneId}/alerts`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(alerts),
    keepalive: true,
  });
}
