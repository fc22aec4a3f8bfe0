import {
  MAX_USAGE_BATCH_SIZE,
  type UsageBatch,
  type UsageEvent,
  type UsageEventName,
  usageEventSchema,
} from '@tamarindo/core';
import { Platform } from 'react-native';
import { z } from 'zod';

import { getSettings } from '@/entities/settings';
import { getApi } from '@/shared/api';
import { APP_VERSION } from '@/shared/config/app-info';
import { createPersistedStore } from '@/shared/storage';

import { buildCrashReport } from '../model/crash-report';

export const usageStore = createPersistedStore(
  'usage',
  z.object({ events: z.array(usageEventSchema) }),
  { events: [] },
);

async function queueEvent(event: Omit<UsageEvent, 'occurredAt'>): Promise<void> {
  if (!getSettings().sharesUsage) return;
  const events = [
    ...usageStore.getState().events,
    { ...event, occurredAt: new Date().toISOString() },
  ];
  await usageStore.update({ events: events.slice(-MAX_USAGE_BATCH_SIZE) });
}

export function trackEvent(name: UsageEventName): void {
  void queueEvent({ name });
}

/** Resolves when the report is on disk. It is sent with the next sync. */
export function trackCrash(error: unknown): Promise<void> {
  return queueEvent({ name: 'app_crashed', crash: buildCrashReport(error) });
}

export async function sendUsageEvents(): Promise<void> {
  const { events } = usageStore.getState();
  if (events.length === 0) return;
  if (getSettings().sharesUsage) {
    const data: UsageBatch = { platform: Platform.OS, appVersion: APP_VERSION, events };
    await getApi().sendRequest('/events', z.null(), { method: 'POST', data });
  }
  await usageStore.update({
    events: usageStore.getState().events.filter((event) => !events.includes(event)),
  });
}
