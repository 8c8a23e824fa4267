import { closeSync, openSync, readSync } from 'node:fs';

export interface FloatTensor {
  shape: number[];
  values: Float32Array;
}

type Header = Record<string, { dtype: string; shape: number[]; data_offsets: [number, number] }>;

const LENGTH_PREFIX_BYTES = 8;

/** Reads one float32 tensor at a time, so the checkpoint is never in memory as a whole. */
export class SafetensorsReader {
  private readonly descriptor: number;
  private readonly header: Header;
  private readonly dataOffset: number;

  constructor(path: string) {
    this.descriptor = openSync(path, 'r');
    const headerLength = Number(this.readBytes(0, LENGTH_PREFIX_BYTES).readBigUInt64LE());
    this.header = JSON.parse(
      this.readBytes(LENGTH_PREFIX_BYTES, headerLength).toString(),
    ) as Header;
    this.dataOffset = LENGTH_PREFIX_BYTES + headerLength;
  }

  readTensor(name: string): FloatTensor {
    const entry = this.header[name];
    if (entry?.dtype !== 'F32') {
      throw new Error(`checkpoint has no F32 tensor named ${name}`);
    }
    const [start, end] = entry.data_offsets;
    const bytes = this.readBytes(this.dataOffset + start, end - start);
    return { shape: entry.shape, values: new Float32Array(bytes.buffer) };
  }

  close(): void {
    closeSync(this.descriptor);
  }

  private readBytes(offset: number, length: number): Buffer {
    const bytes = Buffer.alloc(length);
    readSync(this.descriptor, bytes, 0, length, offset);
    return bytes;
  }
}
