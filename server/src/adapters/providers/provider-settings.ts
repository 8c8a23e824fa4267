import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Environment } from '../../settings.ts';

/** The iOS bundle identifier and the Android package name. */
export const appIdSchema = z.string().default('app.pinecap');

export const providerTimeoutSchema = z.coerce.number().int().min(1).default(10_000);

export const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform((url) => url.replace(/\/+$/, ''));

/** A setting that names a file. Its value is the result of `parseContent`. */
export function createFileSchema<Value>(
  expectedContent: string,
  parseContent: (content: Buffer) => Value,
) {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      // The parser's message can quote the file, which holds a secret.
      context.addIssue(`must name a readable file with ${expectedContent}`);
      return z.NEVER;
    }
  });
}

export const appleKeyFileSchema = createFileSchema('a P-256 private key (.p8)', (content) => {
  const key = createPrivateKey(content);
  z.literal('prime256v1').parse(key.asymmetricKeyDetails?.namedCurve);
  return key;
});

/** A provider is switched on by any of its settings, so a partial set is reported, not ignored. */
export function hasSettingWithPrefix(environment: Environment, prefix: string): boolean {
  return Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
}
