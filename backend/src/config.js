import { z } from 'zod';

export const DEFAULT_REQUESTS_PER_MINUTE = 600;
export const DEFAULT_HOUSEHOLD_STORAGE_MEGABYTES = 500;

const databaseSchema = z.object({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
});

const serverSchema = databaseSchema.extend({
  SMTP_URL: z.string('is required').regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.email('must be an email address'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXIES: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(DEFAULT_REQUESTS_PER_MINUTE),
  HOUSEHOLD_STORAGE_MB: z.coerce.number().int().positive().default(DEFAULT_HOUSEHOLD_STORAGE_MEGABYTES),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

export function readDatabaseUrl(environment) {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readServerConfig(environment) {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    householdStorageMegabytes: variables.HOUSEHOLD_STORAGE_MB,
    logLevel: variables.LOG_LEVEL,
  };
}

/**
 * Treats an empty variable as unset. The error names each invalid variable but not its value, which may be a secret.
 */
function parseEnvironment(schema, environment) {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
    throw new Error(['Invalid environment variables (see .env.example):', ...problems].join('\n'));
  }
  return result.data;
}
