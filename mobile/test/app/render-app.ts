import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { configureApp } from '@/features/startup';
import { queryClient } from '@/shared/api';

import storedValues from '../fixtures/storage-1.0.0.json';
import { createMemoryServices } from '../support/memory-services';
import { createMemoryStorage } from '../support/memory-storage';

/** When the fixture was captured; its timer had 12 minutes left. */
const CAPTURE_TIME =
  storedValues[Object.keys(storedValues).find((key) => key.endsWith('/timers'))].data.timers[0]
    .endsAt - 720_000;

/** Renders the real routes with native components, offline, on what release 1.0.0 stored. */
export function renderApp(services = createMemoryServices()) {
  const pairs = Object.entries(storedValues).map(([key, value]) => [key, JSON.stringify(value)]);
  queryClient.clear();
  configureApp({
    apiUrl: 'http://127.0.0.1:1',
    storage: createMemoryStorage(Object.fromEntries(pairs)),
    services,
  });
  renderRouter('./src/app');
  jest.setSystemTime(CAPTURE_TIME);
}

export async function renderScreen(path, services = createMemoryServices()) {
  renderApp(services);
  await screen.findByLabelText('New recipe');
  await act(async () => router.push(path));
}

export const SAVED_RECIPE = Object.values(storedValues).find(
  ({ data }) => data.recipe?.title === 'Steamed rice' && data.recipe.status === 'saved',
).data.recipe;
