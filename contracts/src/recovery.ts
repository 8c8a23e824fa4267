import { z } from 'zod';
import { CODE_ALPHABET } from './accounts.ts';

/** 24 characters of a 26-character alphabet hold 112 bits. */
export const RECOVERY_CODE_LENGTH = 24;

const COMPACT_CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${RECOVERY_CODE_LENGTH}}$`);
const FORMATTED_CODE_PATTERN = /\b\w{4}(-\w{4}){5}\b/;

export function formatRecoveryCode(code: string): string {
  return code.replace(/(.{4})(?!$)/g, '$1-');
}

/** Accepts any case and separators, and a formatted code inside a longer text. */
function compactRecoveryCode(input: string): string {
  const code = FORMATTED_CODE_PATTERN.exec(input)?.[0] ?? input;
  return code.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

export const recoveryCodeResponseSchema = z.object({ recoveryCode: z.string() });
export type RecoveryCodeResponse = z.infer<typeof recoveryCodeResponseSchema>;

export const recoverAccountSchema = z.object({
  recoveryCode: z
    .string()
    .max(500)
    .transform(compactRecoveryCode)
    .refine(
      (code) => COMPACT_CODE_PATTERN.test(code),
      `must have ${RECOVERY_CODE_LENGTH} characters from ${CODE_ALPHABET}`,
    ),
});
