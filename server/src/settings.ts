import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './lib/operator-error.ts';

export type Environment = Record<string, string | undefined>;

/** Validates environment variables and names each missing or invalid one. Empty counts as unset. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: Environment,
): Values {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(definedEntries), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new OperatorError(['Invalid settings (see .env.example):', ...problems].join('\n'));
}

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(12),
    DATA_DIRECTORY: z.string(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    ROLE: z.enum(['api', 'worker', 'all']).default('all'),
    TRUSTED_PROXIES: z.string().optional(),
    RATE_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).default(1),
    BUNDLED_GAZETTEER: z.enum(['full', 'mountains']).default('full'),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .transform((values) => ({
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    dataDirectory: resolve(values.DATA_DIRECTORY),
    host: values.HOST,
    port: values.PORT,
    role: values.ROLE,
    trustedProxies: values.TRUSTED_PROXIES,
    rateLimitMultiplier: values.RATE_LIMIT_MULTIPLIER,
    bundledGazetteer: values.BUNDLED_GAZETTEER,
    logLevel: values.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}
