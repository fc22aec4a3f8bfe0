import { existsSync } from 'node:fs';

import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' });

const settingsSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: httpUrlSchema,
    ROLE: z.enum(['api', 'worker', 'all']).default('all'),
    /** The addresses or CIDR ranges of the reverse proxies, separated by commas, or a boolean. */
    TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' }),
    MAIL_FROM: z.string(),
    AI_BASE_URL: httpUrlSchema.default('https://api.openai.com/v1'),
    AI_API_KEY: z.string(),
    AI_MODEL: z.string().default('gpt-6-luna'),
    AI_DAILY_CAP: z.coerce.number().int().min(0).default(5000),
    SPEECH_BASE_URL: httpUrlSchema.optional(),
    SPEECH_API_KEY: z.string().optional(),
    SPEECH_MODEL: z.string().default('gpt-transcribe'),
    YT_DLP_PATH: z.string().default('yt-dlp'),
    FFMPEG_PATH: z.string().default('ffmpeg'),
    INSTAGRAM_PROXY: z.url().optional(),
  })
  .transform((settings) => ({
    ...settings,
    SPEECH_BASE_URL: settings.SPEECH_BASE_URL ?? settings.AI_BASE_URL,
    SPEECH_API_KEY: settings.SPEECH_API_KEY ?? settings.AI_API_KEY,
  }));
export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** A failure to start that the operator can fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}

/** Returns the process environment, with `.env` in the working directory filling the gaps. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return omitEmptyValues(process.env);
}

function omitEmptyValues(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
}

/** Parses the settings, or throws a `StartupError` that names each missing or invalid one. */
export function parseSettings(environment: Environment): Settings {
  const values = omitEmptyValues(environment);
  const result = settingsSchema.safeParse(values);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in values ? `  ${name} is invalid: ${issue.message}` : `  ${name} is missing`;
  });
  throw new StartupError(['Check these settings (see .env.example):', ...problems].join('\n'));
}
