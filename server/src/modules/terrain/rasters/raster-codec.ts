import { promisify } from 'node:util';
import { deflate, inflate } from 'node:zlib';

const MIN_VALUE = -1000;
const CODES_PER_UNIT = 4;
const NO_DATA_CODE = 0;

/** Stores each value as the 16-bit difference from its predecessor, which compresses well. */
export function encodeValues(values: Float32Array): Promise<Buffer> {
  const view = new DataView(new ArrayBuffer(values.length * 2));
  let previousCode = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index]!;
    const code = Number.isNaN(value)
      ? NO_DATA_CODE
      : Math.round((value - MIN_VALUE) * CODES_PER_UNIT);
    view.setUint16(index * 2, code - previousCode, true);
    previousCode = code;
  }
  return promisify(deflate)(view.buffer, { level: 3 });
}

export async function decodeValues(data: Buffer): Promise<Float32Array> {
  const bytes = await promisify(inflate)(data);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const values = new Float32Array(bytes.length / 2);
  let code = 0;
  for (let index = 0; index < values.length; index++) {
    code = (code + view.getUint16(index * 2, true)) & 0xffff;
    values[index] = code === NO_DATA_CODE ? NaN : code / CODES_PER_UNIT + MIN_VALUE;
  }
  return values;
}
