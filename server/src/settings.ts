import { existsSync } from 'node:fs';

import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' });

/** The protocols that both yt-dlp and undici support. */
const proxyUrlSchema = z.url({
  protocol: /^(https?|socks5)$/,
  error: 'must be an http(s):// or socks5:// URL',
});

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isProxyList(text: string): boolean {
  return text.split(',').every((address) => proxyAddressSchema.safeParse(address.trim()).success);
}

const trustProxySchema = z
  .union([z.stringbool(), z.string()])
  .refine(
    (value) => typeof value === 'boolean' || isProxyList(value),
    'must be true, false, or IP addresses and CIDR ranges separated by commas',
  );

/** A worker keeps two connections for queue notifications. */
const MIN_POOL_SIZE = 4;

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(MIN_POOL_SIZE).default(20),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: httpUrlSchema,
    ROLE: z.enum(['api', 'worker', 'all']).default('all'),
    TRUST_PROXY: trustProxySchema.default(false),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' }),
    MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
    AI_BASE_URL: httpUrlSchema.default('https://api.openai.com/v1'),
    AI_API_KEY: z.string(),
    AI_MODEL: z.string().default('gpt-6-luna'),
    AI_DAILY_CAP: z.coerce.number().int().min(0).default(5000),
    SPEECH_BASE_URL: httpUrlSchema.optional(),
    SPEECH_API_KEY: z.string().optional(),
    SPEECH_MODEL: z.string().default('gpt-transcribe'),
    YT_DLP_PATH: z.string().default('yt-dlp'),
    FFMPEG_PATH: z.string().default('ffmpeg'),
    INSTAGRAM_PROXY: proxyUrlSchema.optional(),
  })
  .transform((settings) => ({
    ...settings,
    SPEECH_BASE_URL: settings.SPEECH_BASE_URL ?? settings.AI_BASE_URL,
    SPEECH_API_KEY: settings.SPEECH_API_KEY ?? settings.AI_API_KEY,
  }));
export type Settings = z.infer<typeof settingsSchema>;

export const SETTING_NAMES = Object.keys(settingsSchema.in.shape);

export type Environment = Record<string, string | undefined>;

/** A failure to start that the operator can fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}

/** Returns the process environment, with `.env` in the working directory filling the gaps. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return normalizeValues(process.env);
}

/** Trims each value, because a secret read from a file often ends in a line break. Omits empty ones. */
function normalizeValues(environment: Environment): Environment {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Parses the settings, or throws a `StartupError` that names each missing or invalid one. */
export function parseSettings(environment: Environment): Settings {
  const values = normalizeValues(environment);
  const result = settingsSchema.safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in values ? `  ${name} is invalid: ${issue.message}` : `  ${name} is missing`;
  });
  throw new StartupError(['Check these settings (see .env.example):', ...problems].join('\n'));
}
