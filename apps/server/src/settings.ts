import { isIP } from 'node:net';
import { z } from 'zod';
import { OperatorError } from './operatorError';

export const IN_MEMORY = ':memory:';

const address = (protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const isNetwork = (entry: string): boolean => isIP(entry.replace(/\/\d{1,3}$/, '')) !== 0;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65535, 'must be a number from 0 to 65535')
    .transform(Number)
    .default(3000),
  PUBLIC_URL: address(/^https?$/, 'https://farm.example.org'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/database')
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.org'),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  WEATHER_URL: address(/^https?$/, 'http://127.0.0.1:8080'),
  WEATHER_MODEL: z.string().default('icon_seamless'),
  PHOTO_LIMIT_MB: z
    .string()
    .regex(/^[1-9]\d{0,8}$/, 'must be a whole number of megabytes, such as 20000')
    .transform(Number)
    .default(20_000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .refine((list) => list.every(isNetwork), "must list the proxies' addresses, such as 127.0.0.1,10.0.0.0/8")
    .default([]),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).optional(),
});

export interface Settings {
  production: boolean;
  host: string;
  port: number;
  /** Where growers reach this server, with no slash at its end. */
  publicUrl?: string;
  /** A folder, or `IN_MEMORY`. */
  dataDir: string;
  databaseUrl?: string;
  /** Without it, sign-in is the stand-in. */
  mail?: { url: string; from: string };
  /** Without it, the forecast is the sample. */
  weatherUrl?: string;
  weatherModel: string;
  /** For each grower. */
  photoLimitMb: number;
  trustedProxies: string[];
  logLevel: (typeof LOG_LEVELS)[number];
}

function refuse(problems: string[]): never {
  throw new OperatorError(['Check these settings:', ...problems].join('\n  '));
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) refuse(error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`));
  const production = data.NODE_ENV === 'production';
  // Production names this along with whatever else it lacks.
  if (data.SMTP_URL && !data.MAIL_FROM && !production)
    refuse(['MAIL_FROM is not set, and SMTP_URL needs it.']);
  return {
    production,
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    mail: data.SMTP_URL && data.MAIL_FROM ? { url: data.SMTP_URL, from: data.MAIL_FROM } : undefined,
    weatherUrl: data.WEATHER_URL,
    weatherModel: data.WEATHER_MODEL,
    photoLimitMb: data.PHOTO_LIMIT_MB,
    trustedProxies: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL ?? (production ? 'info' : 'warn'),
  };
}

export const isLoopback = (host: string): boolean =>
  ['localhost', '::1', '[::1]'].includes(host) || (isIP(host) === 4 && host.startsWith('127.'));

/** Production has no stand-ins, and elsewhere the sign-in that takes 000000 stays on this machine unless asked. */
export function refuseUnsafeStandIns(settings: Settings, { openStandIn }: { openStandIn: boolean }): void {
  const { production, mail, weatherUrl, dataDir, host } = settings;
  const problems = production
    ? [
        !mail && 'SMTP_URL and MAIL_FROM are not both set: production sends real sign-in codes.',
        !weatherUrl && 'WEATHER_URL is not set: production shows no sample forecast.',
        dataDir === IN_MEMORY && `DATA_DIR is ${IN_MEMORY}: production keeps its data.`,
      ]
    : [
        !(mail || isLoopback(host) || openStandIn) &&
          `HOST is ${host}, where anyone could sign in with 000000. Set SMTP_URL and MAIL_FROM.`,
      ];
  const found = problems.filter((problem) => problem !== false);
  if (found.length > 0)
    refuse(production ? [...found, 'To look around first, run farming-community --try.'] : found);
}
