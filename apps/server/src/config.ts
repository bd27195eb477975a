import { z } from 'zod';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const textSchema = z.string({ error: 'Required' });
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http or https URL' });
const listSchema = z.string().transform((value) => value.split(',').map((entry) => entry.trim()));

const privateKeySchema = textSchema
  .includes('-----BEGIN PRIVATE KEY-----', 'Expected a private key in PEM format')
  .transform((key) => key.replaceAll('\\n', '\n'));

const publicUrlSchema = httpUrlSchema
  .transform((value) => new URL(value))
  .refine(
    (url) => url.protocol === 'https:' || LOOPBACK_HOSTNAME.test(url.hostname),
    'Expected https or a loopback host',
  )
  .refine((url) => url.pathname === '/', 'Expected a URL without a path')
  .transform((url) => url.origin);

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'Expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

const configSchema = z.object({
  DATABASE_URL: textSchema.regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  PUBLIC_URL: publicUrlSchema,
  SESSION_SECRET: textSchema.min(32, 'Expected at least 32 characters'),
  MEDIA_DIRECTORY: textSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp or smtps URL' }),
  EMAIL_FROM: textSchema,
  TRANSCRIPTION_URL: httpUrlSchema,
  WHATSAPP_PHONE_NUMBER: textSchema
    .transform((value) => value.replace(/\D/g, ''))
    .refine((digits) => digits.length >= 7, 'Expected a phone number with its country code'),
  WHATSAPP_PHONE_NUMBER_ID: textSchema,
  WHATSAPP_ACCESS_TOKEN: textSchema,
  WHATSAPP_APP_SECRET: textSchema,
  WHATSAPP_VERIFY_TOKEN: textSchema,
  WHATSAPP_API_URL: httpUrlSchema.default('https://graph.facebook.com/v26.0'),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  SERVER_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).default(['loopback']),
  LINK_FETCH_ALLOWED_ADDRESSES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6()], 'Expected an IP address')))
    .default([]),
  IOS_APP_ID: textSchema.optional(),
  ANDROID_PACKAGE_NAME: textSchema.optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.optional(),
  APNS_PRIVATE_KEY: privateKeySchema.optional(),
  APNS_KEY_ID: textSchema.optional(),
  APNS_TEAM_ID: textSchema.optional(),
  APNS_BUNDLE_ID: textSchema.optional(),
  FCM_PROJECT_ID: textSchema.optional(),
  FCM_CLIENT_EMAIL: textSchema.optional(),
  FCM_PRIVATE_KEY: privateKeySchema.optional(),
  STRIPE_SECRET_KEY: textSchema.regex(/^[sr]k_/, 'Expected a secret key (sk_…) or a restricted key (rk_…)').optional(),
  STRIPE_WEBHOOK_SECRET: textSchema.optional(),
  STRIPE_MONTHLY_PRICE_ID: textSchema.optional(),
  STRIPE_YEARLY_PRICE_ID: textSchema.optional(),
});
export type Config = z.infer<typeof configSchema>;

/** The variables of a group are set together or not at all. */
const VARIABLE_GROUPS: (keyof Config)[][] = [
  ['ANDROID_PACKAGE_NAME', 'ANDROID_CERTIFICATE_FINGERPRINTS'],
  ['APNS_PRIVATE_KEY', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'],
  ['FCM_PROJECT_ID', 'FCM_CLIENT_EMAIL', 'FCM_PRIVATE_KEY'],
  ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET', 'STRIPE_MONTHLY_PRICE_ID', 'STRIPE_YEARLY_PRICE_ID'],
];

export class ConfigError extends Error {}

function findIncompleteGroups(environment: NodeJS.ProcessEnv): string[] {
  return VARIABLE_GROUPS.flatMap((group) => {
    const definedName = group.find((name) => environment[name]);
    const missingNames = definedName ? group.filter((name) => !environment[name]) : [];
    return missingNames.map((name) => `${name}: Required with ${definedName}`);
  });
}

/** Throws `ConfigError` with one line for each missing or invalid variable. An empty variable counts as missing. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  const problems = [
    ...(result.error?.issues ?? []).map((issue) => `${String(issue.path[0])}: ${issue.message}`),
    ...findIncompleteGroups(environment),
  ];
  if (!result.success || problems.length > 0) {
    throw new ConfigError(['Invalid configuration:', ...problems].join('\n  '));
  }
  return result.data;
}
