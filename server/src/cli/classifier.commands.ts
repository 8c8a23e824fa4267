import type { Command } from 'commander';
import { readEncoderSettings } from '../adapters/onnx/encoder/encoder-settings.ts';
import { installEncoder } from '../adapters/onnx/encoder/install-encoder.ts';
import { getClassifierDirectory } from '../adapters/onnx/index.ts';

export function registerClassifierCommands(program: Command): void {
  program
    .command('train-classifier')
    .description('Fit and calibrate the species classifier; a repeated run resumes')
    .argument('<directory>', 'photos, with a manifest.csv that lists them')
    .option('--output <directory>', 'where to write it', getClassifierDirectory(process.env))
    .action(async (photoDirectory: string, { output }: { output: string }) => {
      const { trainClassifier } = await import('../adapters/onnx/training/train-classifier.ts');
      await trainClassifier(photoDirectory, output, readEncoderSettings(process.env));
    });

  program
    .command('install-encoder')
    .description("Download and convert the image encoder before a worker's first start")
    .action(async () => {
      console.log(`The encoder is in ${await installEncoder(readEncoderSettings(process.env))}`);
    });
}
