import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareSheet } from './share-sheet';

/** Path separators, URI delimiters and characters that some file systems refuse. */
const UNSAFE_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

export function createNativeShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },

    async shareFile({ name, mimeType, content }) {
      // The file is left for the system to evict: on Android the receiver reads it after the sheet closes.
      const file = new File(Paths.cache, name.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'));
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
