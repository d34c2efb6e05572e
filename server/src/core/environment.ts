import { z } from 'zod';

const KEY_MIN_LENGTH = 32;

const requiredSchema = z.string({ error: 'is required' });
const keySchema = requiredSchema.min(
  KEY_MIN_LENGTH,
  `must have at least ${KEY_MIN_LENGTH} characters`,
);

function splitList(text: string): string[] {
  return text
    .split(',')
    .map((element) => element.trim())
    .filter((element) => element !== '');
}

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

// Express trusts nothing for the string "1" and any forged address for true, so neither gets through.
const trustProxySchema = z
  .string()
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : splitList(text)))
  .refine(
    (value) =>
      typeof value === 'number' ||
      value.every((address) => proxyAddressSchema.safeParse(address).success),
    'must be a hop count or a comma-separated list of proxy addresses and subnets',
  );

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
});

export const portSchema = z.coerce.number().int().min(0).max(65535).default(4000);

export const environmentSchema = databaseEnvironmentSchema
  .extend({
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    HOST: z.string().optional(),
    PORT: portSchema,
    TRUST_PROXY: trustProxySchema.default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    // The default equals the sustained rate of failed lookups.
    PUBLISH_LIMIT_PER_HOUR: z.coerce.number().pipe(z.int32().min(1)).default(600),
    NETWORK_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).max(1000).default(1),
    JWT_KEY: keySchema,
    PHRASE_KEY: keySchema,
    MEDIA_DIRECTORY: requiredSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: requiredSchema,
    GOOGLE_CLIENT_IDS: z.string().transform(splitList).default([]),
    YOUTUBE_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
  })
  .refine(({ JWT_KEY, PHRASE_KEY }) => JWT_KEY !== PHRASE_KEY, {
    path: ['PHRASE_KEY'],
    error: 'must differ from JWT_KEY',
  });

/** Throws an error that names each invalid variable and never its value. Empty means unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid environment. ${problems.join('; ')}`);
}
