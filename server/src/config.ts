import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });
const requiredTextSchema = z.string({ error: 'is required' });

const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'must be a PostgreSQL address, such as postgres://user:password@localhost:5432/quotient' })
    .regex(/^postgres(ql)?:\/\//),
});

const settingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: requiredTextSchema,
  MEDIA_DIRECTORY: requiredTextSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  COACH_MODEL_URL: httpUrlSchema.optional(),
  COACH_MODEL_NAME: z.string().optional(),
  COACH_MODEL_API_KEY: z.string().optional(),
  TRANSCRIBER_URL: httpUrlSchema.optional(),
  TRANSCRIBER_MODEL_NAME: z.string().optional(),
  TRANSCRIBER_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_MS: z.coerce.number().int().positive().default(45_000),
});

const settingsWithoutMailSchema = settingsSchema.omit({ SMTP_URL: true, MAIL_FROM: true });

export type Settings = z.infer<typeof settingsSchema>;
export type SettingsWithoutMail = z.infer<typeof settingsWithoutMailSchema>;

export interface ModelEndpoint {
  url: string;
  modelName: string;
  apiKey: string | undefined;
  timeoutMs: number;
}

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: NodeJS.ProcessEnv): z.infer<Schema> {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('; '));
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseEnvironment(settingsSchema, environment);
}

/** For an entry point that supplies its own `Mailer`. */
export function readSettingsWithoutMail(environment: NodeJS.ProcessEnv): SettingsWithoutMail {
  return parseEnvironment(settingsWithoutMailSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSettingsSchema, environment).DATABASE_URL;
}

export function getCoachModelEndpoint(settings: SettingsWithoutMail): ModelEndpoint | null {
  const { COACH_MODEL_URL: url, COACH_MODEL_NAME: modelName, COACH_MODEL_API_KEY: apiKey } = settings;
  if (!url) return null;
  if (!modelName) throw new Error('COACH_MODEL_NAME is required when COACH_MODEL_URL is set');
  return { url, modelName, apiKey, timeoutMs: settings.MODEL_TIMEOUT_MS };
}

export function getTranscriberEndpoint(settings: SettingsWithoutMail): ModelEndpoint | null {
  const { TRANSCRIBER_URL: url, TRANSCRIBER_MODEL_NAME: modelName, TRANSCRIBER_API_KEY: apiKey } = settings;
  if (!url) return null;
  if (!modelName) throw new Error('TRANSCRIBER_MODEL_NAME is required when TRANSCRIBER_URL is set');
  return { url, modelName, apiKey, timeoutMs: settings.MODEL_TIMEOUT_MS };
}
