import { DEFAULT_FORECAST_GRID_DEG } from '@dinfa/core';
import { z } from 'zod';

const originSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(
    z.array(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
        'must list IP addresses, CIDR ranges, "loopback" or "uniquelocal"',
      ),
    ),
  );

const S3_VARIABLES = [
  'S3_ENDPOINT',
  'S3_BUCKET',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    PUBLIC_URL: originSchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    OPEN_METEO_URL: originSchema,
    OPEN_METEO_API_KEY: z.string().optional(),
    GIBS_URL: originSchema.default('https://gibs.earthdata.nasa.gov'),
    PUSH_GATEWAY_URL: originSchema.optional(),
    IOS_BUNDLE_ID: z.string().default('app.dinfa'),
    ANDROID_PACKAGE_NAME: z.string().default('app.dinfa'),
    APPLE_ROOT_CERTIFICATE_PATH: z.string().optional(),
    GOOGLE_PLAY_PUBLIC_KEY: z.string().optional(),
    GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: z.string().optional(),
    ALLOW_SANDBOX_PURCHASES: z.stringbool().default(false),
    FORECAST_GRID_DEG: z.coerce.number().min(0.001).max(1).default(DEFAULT_FORECAST_GRID_DEG),
    MEDIA_DIRECTORY: z.string().optional(),
    S3_ENDPOINT: originSchema.optional(),
    S3_BUCKET: z
      .string()
      .regex(/^\w[\w.-]+$/, 'must be a bucket name')
      .optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    HOST: z.string().default('0.0.0.0'),
    TRUST_PROXY: proxyListSchema.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  })
  .refine((config) => !config.PUBLIC_URL.startsWith('https:') || config.TRUST_PROXY, {
    path: ['TRUST_PROXY'],
    message: "is required when PUBLIC_URL is https; set it to the reverse proxy's address",
  })
  .refine((config) => config.GOOGLE_PLAY_PUBLIC_KEY || !config.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH, {
    path: ['GOOGLE_PLAY_PUBLIC_KEY'],
    message: 'is required when GOOGLE_PLAY_SERVICE_ACCOUNT_PATH is set',
  })
  .refine((config) => config.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH || !config.GOOGLE_PLAY_PUBLIC_KEY, {
    path: ['GOOGLE_PLAY_SERVICE_ACCOUNT_PATH'],
    message: 'is required when GOOGLE_PLAY_PUBLIC_KEY is set',
  })
  .superRefine((config, context) => {
    const setVariable = S3_VARIABLES.find((name) => config[name]);
    if (!setVariable) return;
    const addIssue = (name: string, problem: string): void =>
      context.addIssue({
        code: 'custom',
        path: [name],
        message: `${problem} when ${setVariable} is set`,
      });
    for (const name of S3_VARIABLES) if (!config[name]) addIssue(name, 'is required');
    if (config.MEDIA_DIRECTORY) addIssue('MEDIA_DIRECTORY', 'must be unset');
  });

export type Config = z.infer<typeof configSchema>;

/** Parses environment variables, treating an empty one as unset. The error names each variable. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(`Invalid configuration. ${problems.join('; ')}`);
}
