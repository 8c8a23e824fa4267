import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createDocumentService } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const service = createDocumentService();

async function shareText(fileName: string): Promise<File> {
  await service.shareFile({ fileName, mimeType: 'application/gpx+xml', text: '<gpx/>' });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await service.pickFile()).toBeNull();
});

it('measures a picked file whose provider reports no size', async () => {
  const file = new File(Paths.cache, 'picked.gpx');
  file.write('<gpx/>');
  const assets = [{ name: 'Autumn.gpx', uri: file.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await service.pickFile()).toMatchObject({ name: 'Autumn.gpx', sizeBytes: 6 });
});

it('shares a file with the given text', async () => {
  const file = await shareText('spots.gpx');

  expect(await file.text()).toBe('<gpx/>');
});

it('deletes the file of the previous share', async () => {
  const firstFile = await shareText('first.gpx');

  await shareText('second.gpx');

  expect(firstFile.exists).toBe(false);
});
