import { Tensor } from 'onnxruntime-node';
import sharp from 'sharp';
import { INPUT_SIZE } from './encoder-spec.ts';

const IMAGENET_CHANNELS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];

/** Returns the upright centre square of `photo` as a normalized, channels-first tensor. */
export async function createImageTensor(photo: Uint8Array): Promise<Tensor> {
  const pixels = await sharp(photo)
    .autoOrient()
    .resize(INPUT_SIZE, INPUT_SIZE, { fit: 'cover', kernel: 'cubic' })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const pixelCount = INPUT_SIZE * INPUT_SIZE;
  const values = new Float32Array(pixels.length);
  IMAGENET_CHANNELS.forEach(({ mean, deviation }, channel) => {
    for (let index = 0; index < pixelCount; index++) {
      values[channel * pixelCount + index] =
        (pixels[index * 3 + channel]! / 255 - mean) / deviation;
    }
  });
  return new Tensor('float32', values, [1, 3, INPUT_SIZE, INPUT_SIZE]);
}
