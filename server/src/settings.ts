import fs from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import defaults from './defaults.json';

export type Environment = Readonly<Record<string, string | undefined>>;

/** The message names variables and never their values, which can be secrets. */
export class SettingsError extends Error {}

function createUrlSchema(...protocols: string[]) {
  return z
    .string()
    .refine((url) => URL.canParse(url) && protocols.includes(new URL(url).protocol), {
      message: `Must be a URL with the protocol ${protocols.join(' or ')}`,
    });
}

function createListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .optional()
    .transform((list) => list?.split(',').map((item) => item.trim()) ?? [])
    .pipe(z.array(itemSchema));
}

const originSchema = z.string().refine((url) => URL.canParse(url) && new URL(url).origin === url, {
  message: 'Must be an origin with no path, such as https://app.example.com',
});

const proxySchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Must be an IP address or a CIDR range')
  .refine((range) => !range.endsWith('/0'), 'Must not include every address');

const webDirectorySchema = z
  .string()
  .transform((directory) => path.resolve(directory))
  .refine((directory) => fs.existsSync(path.join(directory, 'index.html')), {
    message: 'Must contain index.html; run "npm run build:web"',
  });

const settingsSchema = z
  .object({
    HOST: z.string().default(defaults.host),
    PORT: z.coerce.number().int().min(0).max(65_535).default(defaults.port),
    DATABASE_URL: createUrlSchema('postgres:', 'postgresql:').optional(),
    WEB_DIRECTORY: webDirectorySchema.optional(),
    CORS_ORIGINS: createListSchema(originSchema),
    TRUSTED_PROXIES: createListSchema(proxySchema),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(120),
    TRANSLATION_BASE_URL: createUrlSchema('http:', 'https:').optional(),
    TRANSLATION_MODEL: z.string().optional(),
    TRANSLATION_API_KEY: z.string().optional(),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  })
  .superRefine((variables, context) => {
    const { TRANSLATION_BASE_URL, TRANSLATION_MODEL, TRANSLATION_API_KEY } = variables;
    if (!TRANSLATION_BASE_URL && !TRANSLATION_MODEL && !TRANSLATION_API_KEY) return;
    for (const name of ['TRANSLATION_BASE_URL', 'TRANSLATION_MODEL'] as const) {
      if (variables[name]) continue;
      const message = 'Required when another TRANSLATION_ variable is set';
      context.addIssue({ code: 'custom', path: [name], message });
    }
  })
  .transform(({ TRANSLATION_BASE_URL: baseUrl, TRANSLATION_MODEL: model, ...variables }) => ({
    host: variables.HOST,
    port: variables.PORT,
    databaseUrl: variables.DATABASE_URL,
    webDirectory: variables.WEB_DIRECTORY,
    corsOrigins: variables.CORS_ORIGINS,
    trustedProxies: variables.TRUSTED_PROXIES,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    modelEndpoint:
      baseUrl && model ? { baseUrl, model, apiKey: variables.TRANSLATION_API_KEY } : undefined,
    logLevel: variables.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** Throws a `SettingsError` that lists the invalid variables. An empty variable counts as unset. */
export function parseSettings(environment: Environment): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new SettingsError(lines.join('\n'));
}
