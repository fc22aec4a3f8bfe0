import { screen } from 'expo-router/testing-library';

import { accountStore } from '@/entities/account';
import { cookingStore } from '@/entities/cooking';
import { draftHistory, typedInputStore } from '@/entities/draft';
import { waitingShareStore } from '@/entities/import';
import { recipeRepository } from '@/entities/recipe';
import { settingsStore } from '@/entities/settings';
import { timerController } from '@/entities/timer';
import { linkInboxStore } from '@/features/link-inbox';

import storedValues from '../fixtures/storage-1.0.0.json';
import { renderApp } from './render-app';

// The fixture is what release 1.0.0 wrote on a phone. Never edit it: add a migration instead.

function listStoredData(keyPattern) {
  const pairs = Object.entries(storedValues).filter(([key]) => keyPattern.test(key));
  return pairs.map(([key, { data }]) => [key.split('/').at(-1), data]);
}

beforeEach(async () => {
  renderApp();
  await screen.findByLabelText('New recipe');
});

test.each([
  ['account', accountStore],
  ['settings', settingsStore],
  ['link-inbox', linkInboxStore],
  ['sync', recipeRepository.cursorStore],
  ['timers', timerController.store],
  ['cooking', cookingStore],
  ['typed-input', typedInputStore],
  ['waiting-shares', waitingShareStore],
])('the %s of release 1.0.0 opens whole', (name, store) => {
  const [[, data]] = listStoredData(new RegExp(`/${name}$`));

  expect(store.getState()).toMatchObject(data);
});

test.each(listStoredData(/\/recipe\//))(
  'recipe %s opens whole, with its outbox record',
  (id, entry) => {
    expect(recipeRepository.findEntry(id)).toMatchObject(entry);
  },
);

test.each(listStoredData(/\/draft-history\//))(
  'the undo history of draft %s opens whole',
  async (id, versions) => {
    expect(await draftHistory.readVersions(id)).toMatchObject(versions);
  },
);
