import { z } from 'zod';

const MIN_SIGNING_SECRET_LENGTH = 32;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export const portSchema = z.coerce.number().int().min(0).max(65_535).default(3000);

const publicUrlSchema = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be an https:// URL' })
  .transform((text) => new URL(text))
  .refine(
    ({ protocol, hostname }) => protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname),
    'must use HTTPS unless its host is loopback',
  )
  .transform(({ origin, pathname }) => origin + pathname.replace(/\/$/, ''));

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'must list IP addresses, CIDR ranges, "loopback" or "uniquelocal", separated by commas',
);

const storeUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' }).optional();

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z
    .string()
    .pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  PUBLIC_URL: z.string().pipe(publicUrlSchema),
  PHOTO_DIRECTORY: z.string(),
  SIGNING_SECRET: z
    .string()
    .min(MIN_SIGNING_SECRET_LENGTH, `must have at least ${MIN_SIGNING_SECRET_LENGTH} characters`),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema,
  TRUST_PROXY: z
    .string()
    .transform((text) => text.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .default(['loopback']),
  APP_STORE_URL: storeUrlSchema,
  PLAY_STORE_URL: storeUrlSchema,
});

type Config = z.infer<typeof configSchema>;

/** Throws one error that names every missing or invalid variable, without its value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyVariables), {
    error: ({ input }) => (input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error(['Invalid environment variables:', ...lines].join('\n'));
}
