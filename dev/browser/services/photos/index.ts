import {
  getStoredPhotoSize,
  PHOTO_JPEG_QUALITY,
  type PhotoService,
  type StoredPhoto,
} from '@pinecap/mobile/shared/platform';

/** Photos are in Cache Storage, which survives a reload and is separate from the HTTP cache. */
const CACHE_NAME = 'photos';

export function createBrowserPhotoService(): PhotoService {
  return {
    pickFromLibrary: openFileChooser,
    isResumingFromPicker: async () => false,
    getPendingLibraryPhoto: async () => null,
    async storePhoto(sourceUri) {
      const jpeg = await encodeJpeg(await (await fetch(sourceUri)).blob());
      const fileName = `${crypto.randomUUID()}.jpg`;
      await (await caches.open(CACHE_NAME)).put(fileName, new Response(jpeg));
      return { fileName };
    },
    getPhotoUri: async (photo) => URL.createObjectURL(await readBlob(photo)),
    readPhoto: async (photo) => (await readBlob(photo)).arrayBuffer(),
    async deletePhoto({ fileName }) {
      await (await caches.open(CACHE_NAME)).delete(fileName);
    },
    async deleteAllFiles() {
      await caches.delete(CACHE_NAME);
    },
  };
}

function openFileChooser(): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    function handleClose() {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? URL.createObjectURL(file) : null);
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

async function encodeJpeg(image: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(image, { imageOrientation: 'from-image' });
  const { width, height } = getStoredPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
}

async function readBlob({ fileName }: StoredPhoto): Promise<Blob> {
  const response = await caches.match(fileName, { cacheName: CACHE_NAME });
  if (!response) throw new Error(`photo ${fileName} does not exist`);
  return response.blob();
}
