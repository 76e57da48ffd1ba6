import {z} from 'zod';
import {resolveServerPath} from './paths';

const originSchema = z.url({protocol: /^https?$/}).transform((url) => new URL(url).origin);

const stateListSchema = z.string()
  .transform((list) => list.toUpperCase().split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.string().regex(/^[A-Z]{2}$/, 'expected two-letter state codes')).min(1));

const settingsSchema = z.object({
  DATABASE_URL: z.string().min(1),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
  PUBLIC_URL: originSchema,
  APP_URL: originSchema.optional(),
  SECRET_KEY: z.string().min(32),
  LAUNCH_STATES: stateListSchema,
  MEDIA_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().min(1),
  SUPPORT_EMAIL: z.email(),
  CARD_PROCESSOR_KEY: z.string().min(1),
  CARD_PROCESSOR_WEBHOOK_SECRET: z.string().min(1),
  CARD_PROCESSOR_ACCOUNT_WEBHOOK_SECRET: z.string().min(1),
  CARD_PROCESSOR_URL: originSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  MAX_WRITES_PER_MINUTE: z.coerce.number().int().min(1).default(240),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  WEB_DIRECTORY: z.string().default(resolveServerPath('../mobile/dist')),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
}).transform((settings) => ({...settings, APP_URL: settings.APP_URL ?? settings.PUBLIC_URL}));

export type Settings = z.infer<typeof settingsSchema>;

export class SettingsError extends Error {}

/** Throws a `SettingsError` that names every missing or invalid variable. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment, {error: (issue) => (issue.input === undefined ? 'not set' : undefined)});
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new SettingsError(['Invalid settings (see docs/deployment.md):', ...lines].join('\n'));
}
