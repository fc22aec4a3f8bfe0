import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createNativeShareSheet } from '@/modules/share-sheet/native-share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT_FILE = { name: 'recipes.json', mimeType: 'application/json', content: '[]' };

const shareSheet = createNativeShareSheet();

function getSharedUri() {
  return jest.mocked(shareAsync).mock.lastCall[0];
}

test('shares text as a message', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareSheet.shareText('Lemon cake');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Lemon cake' });
});

test('shares a cached file with its name and MIME type', async () => {
  await shareSheet.shareFile(EXPORT_FILE);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/cache\/recipes\.json$/), {
    mimeType: 'application/json',
  });
});

test('overwrites an earlier file of the same name', async () => {
  await shareSheet.shareFile(EXPORT_FILE);
  await shareSheet.shareFile({ ...EXPORT_FILE, content: '["crème"]' });
  expect(await new File(getSharedUri()).text()).toBe('["crème"]');
});

test('replaces path separators in the file name', async () => {
  await shareSheet.shareFile({ ...EXPORT_FILE, name: 'sweet/sour.json' });
  expect(getSharedUri()).toMatch(/cache\/sweet-sour\.json$/);
});
