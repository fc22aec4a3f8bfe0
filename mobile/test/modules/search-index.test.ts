import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createNativeSearchIndex } from '@/modules/search-index/native-search-index';

import { getRecipeShortcutsModule, getSpotlightModule } from '../../modules/tamarindo-system';

jest.mock('../../modules/tamarindo-system', () => ({
  getSpotlightModule: jest.fn(),
  getRecipeShortcutsModule: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-AT' }] }));

let searchIndex;

/** An entry with a higher `index` was updated later. */
function buildEntry(index, title = `Recipe ${index}`) {
  return {
    recipeId: `id-${index}`,
    title,
    mainIngredients: ['eggs', 'feta'],
    updatedAt: new Date(index * 1000).toISOString(),
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  searchIndex = createNativeSearchIndex();
});

afterEach(() => jest.clearAllTimers());

describe('iOS', () => {
  let spotlight;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    spotlight = { indexItems: jest.fn(), deleteItems: jest.fn(), setRecipeNames: jest.fn() };
    jest.mocked(getSpotlightModule).mockReturnValue(spotlight);
  });

  test('indexes only the changed recipe, under its link', async () => {
    await searchIndex.upsert([buildEntry(1)]);
    await searchIndex.upsert([buildEntry(2)]);
    expect(spotlight.indexItems).toHaveBeenLastCalledWith([
      {
        url: 'tamarindo://recipe/id-2',
        title: 'Recipe 2',
        summary: 'eggs · feta',
        keywords: ['eggs', 'feta'],
      },
    ]);
  });

  test('replaces the name that Siri knows after a rename', async () => {
    await searchIndex.upsert([buildEntry(1)]);
    await searchIndex.upsert([buildEntry(1, 'Frittata')]);
    expect(spotlight.setRecipeNames).toHaveBeenLastCalledWith([
      { id: 'id-1', title: 'Frittata', isSuggested: true },
    ]);
  });

  test('removes a recipe from Spotlight and from Siri', async () => {
    await searchIndex.upsert([buildEntry(1)]);
    await searchIndex.remove(['id-1']);
    expect(spotlight.deleteItems).toHaveBeenCalledWith(['tamarindo://recipe/id-1']);
    expect(spotlight.setRecipeNames).toHaveBeenLastCalledWith([]);
  });

  test('suggests only the 50 most recently updated recipes for phrases', async () => {
    await searchIndex.upsert(Array.from({ length: 52 }, (_, index) => buildEntry(index)));
    const [names] = spotlight.setRecipeNames.mock.lastCall;
    expect(names.filter((name) => !name.isSuggested).map(({ id }) => id)).toEqual(['id-1', 'id-0']);
  });

  test('lists the entries of an earlier launch', async () => {
    await searchIndex.upsert([buildEntry(1)]);
    expect(await createNativeSearchIndex().list()).toEqual([buildEntry(1)]);
  });

  test('indexes the recorded entries again after launch', async () => {
    await searchIndex.upsert([buildEntry(1)]);
    spotlight.indexItems.mockClear();
    await jest.runAllTimersAsync();
    expect(spotlight.indexItems).toHaveBeenCalledWith([
      expect.objectContaining({ url: 'tamarindo://recipe/id-1' }),
    ]);
  });

  test('clears recipe names that are not recorded after launch', async () => {
    await jest.runAllTimersAsync();
    expect(spotlight.setRecipeNames).toHaveBeenCalledWith([]);
  });

  test('does not list an entry that Spotlight rejected', async () => {
    spotlight.indexItems.mockRejectedValueOnce(new Error('Index unavailable'));
    await expect(searchIndex.upsert([buildEntry(1)])).rejects.toThrow('Index unavailable');
    expect(await searchIndex.list()).toEqual([]);
  });

  test('applies concurrent changes in call order', async () => {
    await Promise.all([
      searchIndex.upsert([buildEntry(1)]),
      searchIndex.upsert([buildEntry(2)]),
      searchIndex.remove(['id-1']),
    ]);
    expect(await searchIndex.list()).toEqual([buildEntry(2)]);
  });

  test('publishes nothing for an empty change', async () => {
    await searchIndex.upsert([]);
    expect(spotlight.setRecipeNames).not.toHaveBeenCalled();
  });
});

describe('Android', () => {
  let shortcuts;

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    shortcuts = {
      getCapacity: async () => 2,
      getPinnedIds: async () => ['id-1'],
      setShortcuts: jest.fn().mockResolvedValue(true),
      updatePinnedShortcuts: jest.fn().mockResolvedValue(true),
      disableShortcuts: jest.fn(),
    };
    jest.mocked(getRecipeShortcutsModule).mockReturnValue(shortcuts);
    await searchIndex.upsert([buildEntry(1), buildEntry(3), buildEntry(2)]);
  });

  test('publishes the most recently updated recipes within the capacity', () => {
    expect(shortcuts.setShortcuts).toHaveBeenLastCalledWith([
      { id: 'id-3', title: 'Recipe 3', url: 'tamarindo://recipe/id-3' },
      { id: 'id-2', title: 'Recipe 2', url: 'tamarindo://recipe/id-2' },
    ]);
  });

  test('replaces the shortcut of a removed recipe with the next recipe', async () => {
    await searchIndex.remove(['id-3']);
    expect(shortcuts.setShortcuts.mock.lastCall[0].map(({ id }) => id)).toEqual(['id-2', 'id-1']);
  });

  test('disables a pinned shortcut with a message in the device language', async () => {
    await searchIndex.remove(['id-1', 'id-2']);
    expect(shortcuts.disableShortcuts).toHaveBeenCalledWith(
      ['id-1'],
      'Dieses Rezept ist nicht mehr auf diesem Gerät',
    );
  });

  test('relabels a pinned shortcut that is beyond the capacity', async () => {
    await searchIndex.upsert([buildEntry(1, 'Frittata')]);
    expect(shortcuts.updatePinnedShortcuts).toHaveBeenLastCalledWith([
      expect.objectContaining({ id: 'id-1', title: 'Frittata' }),
    ]);
  });

  test('still lists a recipe whose removal was rate-limited', async () => {
    shortcuts.setShortcuts.mockResolvedValueOnce(false);
    await expect(searchIndex.remove(['id-3'])).rejects.toThrow('rate-limited');
    expect(await searchIndex.list()).toContainEqual(buildEntry(3));
  });
});
