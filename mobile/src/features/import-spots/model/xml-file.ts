import type { PickedFile } from '@pinecap/mobile/shared/platform';
import { ImportError } from './import-error';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const ARCHIVE_SIGNATURES = ['PK\x03\x04', '\x1f\x8b'];
const UTF16_LE_SIGNATURES = ['\xff\xfe', '<\0'];
const UTF16_BE_SIGNATURES = ['\xfe\xff', '\0<'];
const HEADER_LENGTH = 200;
/** Keeps the argument list of `String.fromCharCode` within the engine's limit. */
const DECODE_CHUNK_LENGTH = 8192;
/** The characters from 0x80 to 0x9F, where Windows-1252 differs from ISO 8859-1. */
const WINDOWS_1252_CHARACTERS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

/** Decodes UTF-8, UTF-16 and Windows-1252. The `TextDecoder` of a phone knows only UTF-8. */
export async function readXmlFile(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_BYTES) {
    const message = `sizeBytes must be at most ${MAX_FILE_BYTES}, received ${file.sizeBytes}`;
    throw new ImportError('tooLarge', message);
  }
  const bytes = await file.readBytes();
  const header = decodeCodeUnits(bytes.subarray(0, HEADER_LENGTH));
  const hasSignature = (signatures: string[]) => signatures.some((text) => header.startsWith(text));
  if (hasSignature(ARCHIVE_SIGNATURES)) throw new ImportError('archive', 'file is ZIP or gzip');
  if (hasSignature(UTF16_LE_SIGNATURES)) return decodeUtf16(bytes, true);
  if (hasSignature(UTF16_BE_SIGNATURES)) return decodeUtf16(bytes, false);

  // On invalid UTF-8, iOS rejects and Android inserts U+FFFD.
  const text = await file.readText().catch(() => null);
  if (text !== null && (!text.includes('\uFFFD') || encodesReplacementCharacter(bytes)))
    return text;

  const encoding = /encoding=["']([^"']+)/.exec(header)?.[1] ?? 'utf-8';
  if (/^(utf-8|iso-8859-1|latin-?1|windows-1252)$/i.test(encoding)) return decodeWindows1252(bytes);
  throw new ImportError('unsupportedEncoding', `encoding ${encoding} is not supported`);
}

function encodesReplacementCharacter(bytes: Uint8Array): boolean {
  return decodeCodeUnits(bytes).includes('\xef\xbf\xbd');
}

function decodeCodeUnits(codeUnits: Uint8Array | Uint16Array): string {
  const chunks: string[] = [];
  for (let index = 0; index < codeUnits.length; index += DECODE_CHUNK_LENGTH)
    chunks.push(String.fromCharCode(...codeUnits.subarray(index, index + DECODE_CHUNK_LENGTH)));
  return chunks.join('');
}

function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const codeUnits = new Uint16Array(Math.floor(bytes.length / 2));
  return decodeCodeUnits(codeUnits.map((_, index) => view.getUint16(index * 2, isLittleEndian)));
}

function decodeWindows1252(bytes: Uint8Array): string {
  return decodeCodeUnits(bytes).replace(/[\x80-\x9f]/g, (character) =>
    WINDOWS_1252_CHARACTERS.charAt(character.charCodeAt(0) - 0x80),
  );
}
