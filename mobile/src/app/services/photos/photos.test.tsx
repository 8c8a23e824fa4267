import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createPhotoService } from '.';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8).buffer;
const HEIC_URI = 'file:///app/cache/IMG_0001.HEIC';
const PICKER_RESULT = {
  canceled: false as const,
  assets: [{ uri: HEIC_URI, width: 1, height: 1 }],
};

const mockFiles = new Map<string, ArrayBuffer>();
const mockPaths = { document: '', cache: 'file:///app/cache' };

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return [...mockFiles.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of mockFiles.keys()) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
    async move(destination: { uri: string }) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri)!);
      mockFiles.delete(this.uri);
    }
    async arrayBuffer() {
      return mockFiles.get(this.uri);
    }
  }
  return {
    Directory: Entry,
    File: Entry,
    get Paths() {
      return mockPaths;
    },
  };
});

const image = {
  width: 0,
  height: 0,
  release: jest.fn(),
  saveAsync: jest.fn(async () => {
    const uri = 'file:///app/cache/encoded.jpg';
    mockFiles.set(uri, JPEG_BYTES);
    return { uri };
  }),
};
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(async () => image),
  release: jest.fn(),
};

function emptyCacheAndMoveApp() {
  const documents = [...mockFiles].filter(([uri]) => uri.startsWith(mockPaths.document));
  mockFiles.clear();
  for (const [uri, bytes] of documents) mockFiles.set(uri.replace('/app/', '/moved/'), bytes);
  mockPaths.document = 'file:///moved/documents';
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);
  mockFiles.clear();
  mockPaths.document = 'file:///app/documents';
  Object.assign(image, { width: 3024, height: 4032 });
});

test('a HEIC from the library is re-encoded as JPEG', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKER_RESULT);
  const photos = createPhotoService();

  await photos.storePhoto((await photos.pickFromLibrary())!);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(HEIC_URI);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('a cancelled picker yields no photo', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createPhotoService().pickFromLibrary()).toBeNull();
});

test.each([
  [3024, 4032, 960, 1280],
  [4032, 3024, 1280, 960],
  [640, 480, 640, 480],
  [16000, 2, 1280, 1],
])('%i × %i is stored as %i × %i', async (width, height, expectedWidth, expectedHeight) => {
  Object.assign(image, { width, height });

  await createPhotoService().storePhoto(HEIC_URI);

  expect(mockContext.resize).toHaveBeenCalledWith({ width: expectedWidth, height: expectedHeight });
});

test('a photo is still there after the cache is emptied and the app directory moves', async () => {
  const photo = await createPhotoService().storePhoto(HEIC_URI);

  emptyCacheAndMoveApp();

  expect(await createPhotoService().readPhoto(photo)).toBe(JPEG_BYTES);
});

test('an image that cannot be decoded rejects and releases its native context', async () => {
  mockContext.renderAsync.mockRejectedValueOnce(new Error('cannot decode'));

  await expect(createPhotoService().storePhoto(HEIC_URI)).rejects.toThrow('cannot decode');

  expect(mockContext.release).toHaveBeenCalled();
});

test('deletePhoto is idempotent', async () => {
  const photos = createPhotoService();
  const photo = await photos.storePhoto(HEIC_URI);

  await photos.deletePhoto(photo);
  await photos.deletePhoto(photo);

  expect(mockFiles.size).toBe(0);
});

test('deleteAllFiles leaves no file', async () => {
  const photos = createPhotoService();
  await photos.storePhoto(HEIC_URI);
  await photos.storePhoto(HEIC_URI);

  await photos.deleteAllFiles();

  expect(mockFiles.size).toBe(0);
});

test('deleteAllFiles deletes an original that the picker cached', async () => {
  mockFiles.set(`${mockPaths.cache}/ImagePicker/original.heic`, new ArrayBuffer(1));

  await createPhotoService().deleteAllFiles();

  expect(mockFiles.size).toBe(0);
});

test('a pending picker result is delivered once, and still marks the start as resumed', async () => {
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce(PICKER_RESULT);
  const photos = createPhotoService();

  expect(await photos.getPendingLibraryPhoto()).toBe(HEIC_URI);
  expect(await photos.getPendingLibraryPhoto()).toBeNull();
  expect(await photos.isResumingFromPicker()).toBe(true);
});
