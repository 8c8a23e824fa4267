import type { DocumentService } from '@pinecap/mobile/shared/platform';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export function createDocumentService(): DocumentService {
  return {
    async pickFile() {
      // No type filter: Android providers report GPX files under several unrelated MIME types.
      const asset = (await getDocumentAsync()).assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        sizeBytes: asset.size ?? file.size,
        readText: () => file.text(),
      };
    },
    async shareFile({ fileName, mimeType, text }) {
      const file = prepareSharedFile(fileName);
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
    async shareDownload({ url, headers, fileName, mimeType }) {
      const file = await File.downloadFileAsync(url, prepareSharedFile(fileName), { headers });
      await shareAsync(file.uri, { mimeType });
    },
  };
}

/** The receiving app may read a file after the share sheet closes, so the next share deletes it. */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared-files');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}
