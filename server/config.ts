import { z } from 'zod';

import { COUNTRY_CODES } from '@/domain/countries';

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected postgres://user:password@host/database'),
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'expected smtps://user:password@host:port'),
  MAIL_FROM: z.string().default('Bitiki <bitiki@localhost>'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUST_PROXY: z.string().optional(),
  CORS_ORIGINS: z.string().default('').transform(splitList),
  SMS_URL: z
    .string()
    .regex(/^https?:\/\/[^@/]+(\/|$)/, 'expected an HTTP URL without a user name')
    .optional(),
  SMS_BODY: z.string().optional(),
  SMS_HEADERS: z
    .string()
    .regex(/^([\w-]+:[^|]+(\|\s*|$))*$/, 'expected "Name: value | Name: value"')
    .default('')
    .transform((text) =>
      [...text.matchAll(/([\w-]+):([^|]+)/g)].map(([, name = '', value = '']): [string, string] => [
        name,
        value.trim(),
      ]),
    ),
  SMS_COUNTRIES: z.string().toUpperCase().default(COUNTRY_CODES.join()).transform(splitList),
  SMS_PER_NUMBER_PER_DAY: z.coerce.number().int().positive().default(10),
  SMS_PER_DAY: z.coerce.number().int().positive().default(1000),
  AUTH_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(300),
  SYNC_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type ServerConfig = z.infer<typeof environmentSchema>;

export class ConfigError extends Error {}

export function readServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = environmentSchema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'not set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    (issue) => `Environment variable ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new ConfigError(lines.join('\n'));
}
