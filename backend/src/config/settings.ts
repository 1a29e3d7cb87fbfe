// The operator's settings, read once from the environment.
import path from 'node:path';
import * as z from 'zod';

export type Mode = 'sandbox' | 'live';

/** A reason that the server can't start, meant for the operator's eyes. */
export class StartupError extends Error {}

const MIN_SECRET_LENGTH = 32;
const optionalText = z.string().trim().optional();
const switchedOn = z.stringbool().default(true);

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  DEMO_DATA: switchedOn,
  RATE_LIMITS: switchedOn,
  PRINT_CODES: z.stringbool().default(false),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
  SECRET_KEY: z.string().min(MIN_SECRET_LENGTH).optional(),
  CORS_ORIGINS: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean)),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).max(10).default(0),
  METRICS_TOKEN: z.string().min(MIN_SECRET_LENGTH).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: optionalText,
  SMS_ADAPTER: optionalText,
  PAYMENTS_ADAPTER: optionalText,
  INSURER: optionalText,
  INSURANCE_WORDING_EN: optionalText,
  INSURANCE_WORDING_FR: optionalText,
  TAX_NUMBERS: optionalText,
  FUEL_CENTS_PER_LITRE: z.coerce.number().positive().default(155),
  FUEL_LITRES_PER_100_KM: z.coerce.number().positive().default(8.5),
  NO_PROFIT_CENTS_PER_KM: z.coerce.number().positive().default(54),
});

export type Settings = z.infer<typeof environmentSchema> & { mode: Mode };

const NEEDED_LIVE = {
  DATABASE_URL: 'the address of a PostgreSQL server',
  SECRET_KEY: `a random key of ${MIN_SECRET_LENGTH} characters or more`,
  PUBLIC_URL: 'the address that users reach, for links in messages',
  SMTP_URL: 'the mail server that sends sign-in codes',
  MAIL_FROM: 'the sender of e-mail',
  PAYMENTS_ADAPTER: 'the path of the payments adapter module',
  INSURER: 'the insurer that bookings name',
  INSURANCE_WORDING_EN: 'the policy wording in English',
  INSURANCE_WORDING_FR: 'the policy wording in French',
} as const;

/** Reads the settings, or throws with every one that is wrong or missing. An empty value counts as unset. */
export function readSettings(mode: Mode, environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const parsed = environmentSchema.safeParse(given);
  const faults = (parsed.error?.issues ?? []).map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  if (mode === 'live') {
    const missing = Object.entries(NEEDED_LIVE).filter(([name]) => !given[name]);
    faults.push(...missing.map(([name, meaning]) => `${name} is missing: ${meaning}`));
    if (parsed.data?.RATE_LIMITS === false) faults.push('RATE_LIMITS can be turned off only in the sandbox');
  }
  if (!parsed.data || faults.length > 0) throw new StartupError(`Check these settings:\n  ${faults.join('\n  ')}`);
  return { ...parsed.data, DATA_DIR: path.resolve(parsed.data.DATA_DIR), mode };
}
