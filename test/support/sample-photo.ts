import sharp from 'sharp';

/** Returns a sharp pipeline of a single-colour image. */
export function createSolidImage(width = 64, height = 48, background = '#e8892f') {
  return sharp({ create: { width, height, channels: 3, background }, limitInputPixels: false });
}

export function createSampleJpeg(): Promise<Buffer> {
  return createSolidImage().jpeg().toBuffer();
}
