import { Directory, File, Paths } from 'expo-file-system';

import type { PictureFiles } from './picture-files';

export function createNativePictureFiles(): PictureFiles {
  const directory = new Directory(Paths.document, 'pictures');
  directory.create({ idempotent: true });

  return {
    async findUri(pictureId) {
      const file = new File(directory, pictureId);
      return file.exists ? file.uri : null;
    },
    async download(pictureId, { url, headers }) {
      // Android leaves a partial file when a download fails, so the final name comes last.
      const partialFile = new File(directory, `${pictureId}.partial`);
      const file = await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
      file.rename(pictureId);
      return new File(directory, pictureId).uri;
    },
    async listIds() {
      return directory.list().map((file) => file.name);
    },
    async remove(pictureIds) {
      for (const pictureId of pictureIds) {
        const file = new File(directory, pictureId);
        if (file.exists) file.delete();
      }
    },
  };
}
