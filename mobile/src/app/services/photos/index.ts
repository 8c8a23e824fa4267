import type { PhotoService, StoredPhoto } from '@pinecap/mobile/shared/platform';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { encodeJpeg } from './encode-jpeg';

/** They hold original photos, imported and exported files, and the tiles around spots. */
const PRIVATE_CACHE_DIRECTORY_NAMES = [
  'Camera',
  'ImagePicker',
  'DocumentPicker',
  'shared-files',
  'tiles',
];

/** iOS moves the app's directory on an update, so the path is resolved on each use. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile({ fileName }: StoredPhoto): File {
  return new File(getPhotoDirectory(), fileName);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createPhotoService(): PhotoService {
  // The native module returns a pending result only once.
  const pendingResult = getPendingResultAsync().catch(() => null);
  let isPendingResultConsumed = false;
  return {
    async pickFromLibrary() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      return assets?.[0]?.uri ?? null;
    },
    isResumingFromPicker: async () => Boolean(await pendingResult),
    async getPendingLibraryPhoto() {
      if (isPendingResultConsumed) return null;
      isPendingResultConsumed = true;
      const result = await pendingResult;
      return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
    },
    async storePhoto(sourceUri) {
      const cachedJpeg = new File(await encodeJpeg(sourceUri));
      const photo = { fileName: `${randomUUID()}.jpg` };
      getPhotoDirectory().create({ idempotent: true });
      await cachedJpeg.move(getPhotoFile(photo));
      return photo;
    },
    getPhotoUri: async (photo) => getPhotoFile(photo).uri,
    readPhoto: (photo) => getPhotoFile(photo).arrayBuffer(),
    deletePhoto: async (photo) => deleteIfExists(getPhotoFile(photo)),
    async deleteAllFiles() {
      deleteIfExists(getPhotoDirectory());
      for (const name of PRIVATE_CACHE_DIRECTORY_NAMES)
        deleteIfExists(new Directory(Paths.cache, name));
    },
  };
}
