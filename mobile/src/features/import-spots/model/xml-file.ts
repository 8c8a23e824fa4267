import type { PickedFile } from '@pinecap/mobile/shared/platform';
import { ImportError } from './import-error';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';

export async function readXmlFile(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    const message = `sizeBytes must be at most ${MAX_FILE_BYTES}, received ${file.sizeBytes}`;
    throw new ImportError('tooLarge', message);
  }
  const text = await file.readText();
  if (text.startsWith(ZIP_SIGNATURE)) throw new ImportError('archive', 'file is a ZIP archive');
  if (text.includes('\uFFFD') || text.includes('\0'))
    throw new ImportError('notUtf8', 'text must not contain U+FFFD or NUL');
  return text;
}
