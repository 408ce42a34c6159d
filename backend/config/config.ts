import {z} from 'zod';

const MEBIBYTE_BYTES = 1024 * 1024;

const storeUrlSchema = z
  .url({protocol: /^https$/, error: 'Expected an https URL'})
  .optional();

/** Rejects separators, because `Number` parses the grouped form 20.000 as 20. */
function createIntegerSchema(minimum: number, maximum = Infinity) {
  return z
    .string()
    .regex(/^\d+(e\d+)?$/, 'Expected an integer with no separator or unit')
    .transform(Number)
    .pipe(z.int().min(minimum).max(maximum));
}

function createListSchema(itemPattern: RegExp, expectation: string) {
  return z
    .string()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.string().regex(itemPattern, `Expected ${expectation}`)))
    .default([]);
}

const settingsSchema = z.object({
  BIND_ADDRESS: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(4180),
  PUBLIC_URL: z
    .string()
    .regex(
      /^https?:\/\/[^/?#@]+\/?$/,
      'Expected an origin with no path, such as https://links.example.com',
    )
    .pipe(z.url())
    .transform(url => new URL(url).origin)
    .optional(),
  TRUSTED_PROXY_COUNT: createIntegerSchema(0).default(0),
  UPLOADS_PER_MINUTE: createIntegerSchema(1).default(20),
  MAX_STORED_BYTES: createIntegerSchema(1).default(1024 * MEBIBYTE_BYTES),
  MAX_STORED_PREVIEWS: createIntegerSchema(1).default(20_000),
  ANDROID_PACKAGE_NAME: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'Expected an application id')
    .default('com.caromline.app'),
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/i,
    'a SHA-256 fingerprint: 32 hexadecimal pairs separated by colons',
  ),
  IOS_APP_IDS: createListSchema(
    /^[0-9A-Z]{10}\.[\w.-]+$/,
    'a team id and a bundle id, such as ABCDE12345.com.caromline.app',
  ),
  ANDROID_STORE_URL: storeUrlSchema,
  IOS_STORE_URL: storeUrlSchema,
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
});

const productionSchema = settingsSchema.extend({
  DATABASE_URL: z
    .string('Required: the PostgreSQL connection URL')
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

export type Settings = z.infer<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

/** A blank variable counts as unset. The error names variables, never values, which can be secret. */
function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: Environment,
): Config {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).map(([name, value]) => [
        name,
        value?.trim() || undefined,
      ]),
    ),
  );
  if (!result.success) {
    const messages = result.error.issues.map(
      ({path, message}) => `${String(path[0])}: ${message}`,
    );
    throw new Error(`Invalid configuration. ${messages.join('; ')}`);
  }
  return result.data;
}

/** Parses every variable except DATABASE_URL. */
export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function parseProductionConfig(environment: Environment) {
  return parseEnvironment(productionSchema, environment);
}
