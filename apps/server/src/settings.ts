import { existsSync } from 'node:fs';
import path from 'node:path';
import Joi from 'joi';
import { StartupError } from './startup-error';

interface Environment {
  NODE_ENV?: string;
  PORT: number;
  HOST: string;
  DATA_DIR: string;
  WEB_DIR: string;
  DATABASE_URL?: string;
  PUBLIC_URL?: string;
  SMTP_URL?: string;
  MAIL_FROM: string;
  OPERATOR_EMAIL?: string;
  CONTACT_EMAIL?: string;
  TRUSTED_PROXIES?: string;
  FACEBOOK_APP_ID?: string;
  FACEBOOK_APP_SECRET?: string;
  FACEBOOK_GRAPH_VERSION: string;
  FACEBOOK_DIALOG_URL: string;
  FACEBOOK_GRAPH_URL: string;
  FACEBOOK_TIMEOUT_MS: number;
  RECALLS_URL?: string;
  RECALLS_TIMEOUT_MS: number;
  EXPO_PUSH: 'on' | 'off';
  EXPO_ACCESS_TOKEN?: string;
  EXPO_PUSH_URL: string;
  EXPO_TIMEOUT_MS: number;
  METRICS_PORT?: number;
  METRICS_HOST: string;
  DATABASE_CONNECTIONS: number;
  S3_BUCKET?: string;
  S3_ENDPOINT?: string;
  S3_REGION: string;
  S3_ACCESS_KEY_ID?: string;
  S3_SECRET_ACCESS_KEY?: string;
  LOG_LEVEL: string;
  RATE_LIMITS: 'on' | 'off';
}

export interface Settings extends Environment {
  production: boolean;
}

/** The message names the setting but never repeats its value, which may hold a password. */
function address(example: string, pattern: RegExp): Joi.StringSchema {
  return Joi.string()
    .custom((value: string, helpers) =>
      pattern.test(value) ? value.replace(/\/+$/, '') : helpers.error('any.invalid'),
    )
    .messages({ 'any.invalid': `{#label} must be an address such as ${example}` });
}

/** The production build defines this, and keeps the web app beside its own code. */
declare const BUILT_WEB_DIR: string | undefined;
const WEB_BUILD = typeof BUILT_WEB_DIR === 'string' ? BUILT_WEB_DIR : '../../mobile/dist';

const ORIGIN = /^https?:\/\/[\w.:[\]-]+\/?$/;
const EXPO_PUSH = 'https://exp.host';
const FACEBOOK_DIALOG = 'https://www.facebook.com';
const FACEBOOK_GRAPH = 'https://graph.facebook.com';

const environment = Joi.object<Environment>({
  NODE_ENV: Joi.string(),
  PORT: Joi.number().port().default(3000),
  HOST: Joi.string().hostname().default('127.0.0.1'),
  DATA_DIR: Joi.string().default('.data/default'),
  WEB_DIR: Joi.string().default(path.join(import.meta.dirname, WEB_BUILD)),
  DATABASE_URL: address('postgres://user:password@host/database', /^postgres(ql)?:\/\//),
  PUBLIC_URL: address('https://example.org', ORIGIN),
  SMTP_URL: address('smtps://user:password@host', /^smtps?:\/\/./),
  MAIL_FROM: Joi.string().default('Hand-Me-Down <no-reply@localhost>'),
  OPERATOR_EMAIL: Joi.string().email({ tlds: false, minDomainSegments: 1 }),
  CONTACT_EMAIL: Joi.string().email({ tlds: false }),
  TRUSTED_PROXIES: Joi.string()
    .custom((list: string, helpers) =>
      list.split(',').every((entry) => !Joi.string().ip().validate(entry.trim()).error)
        ? list
        : helpers.error('any.invalid'),
    )
    .messages({
      'any.invalid':
        '{#label} must be addresses or ranges, such as 10.0.0.0/8, with commas between',
    }),
  FACEBOOK_APP_ID: Joi.string().pattern(/^\d+$/).message('{#label} must be the app’s number'),
  FACEBOOK_APP_SECRET: Joi.string(),
  FACEBOOK_GRAPH_VERSION: Joi.string()
    .pattern(/^v\d+\.\d+$/)
    .message('{#label} must be a version such as v26.0')
    .default('v26.0'),
  FACEBOOK_DIALOG_URL: address(FACEBOOK_DIALOG, ORIGIN).default(FACEBOOK_DIALOG),
  FACEBOOK_GRAPH_URL: address(FACEBOOK_GRAPH, ORIGIN).default(FACEBOOK_GRAPH),
  FACEBOOK_TIMEOUT_MS: Joi.number().integer().min(1).default(8000),
  RECALLS_URL: address('https://www.gov.uk/api/search.json', /^https?:\/\/[\w.:[\]-]+\/\S/),
  RECALLS_TIMEOUT_MS: Joi.number().integer().min(1).default(30_000),
  EXPO_PUSH: Joi.string().lowercase().valid('on', 'off').default('off'),
  EXPO_ACCESS_TOKEN: Joi.string(),
  EXPO_PUSH_URL: address(EXPO_PUSH, ORIGIN).default(EXPO_PUSH),
  EXPO_TIMEOUT_MS: Joi.number().integer().min(1).default(15_000),
  METRICS_PORT: Joi.number().port(),
  METRICS_HOST: Joi.string().hostname().default('127.0.0.1'),
  DATABASE_CONNECTIONS: Joi.number().integer().min(2).max(200).default(10),
  S3_BUCKET: Joi.string(),
  S3_ENDPOINT: address('https://s3.example.org', ORIGIN),
  S3_REGION: Joi.string().default('eu-west-2'),
  S3_ACCESS_KEY_ID: Joi.string(),
  S3_SECRET_ACCESS_KEY: Joi.string(),
  LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
  RATE_LIMITS: Joi.string().lowercase().valid('on', 'off').default('on'),
})
  .and('FACEBOOK_APP_ID', 'FACEBOOK_APP_SECRET')
  .and('S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY')
  .with('S3_ENDPOINT', 'S3_BUCKET')
  .messages({
    'object.and': '{#present} and {#missing} must be set together',
    'object.with': '{#main} needs {#peer}',
  });

function productionProblems(settings: Environment): string[] {
  const facebookUrls = [
    settings.PUBLIC_URL,
    settings.FACEBOOK_DIALOG_URL,
    settings.FACEBOOK_GRAPH_URL,
  ];
  return [
    !settings.DATABASE_URL &&
      'DATABASE_URL is required in production: the embedded database is only for trying things out',
    settings.RATE_LIMITS === 'off' && 'RATE_LIMITS=off is not allowed in production',
    !!settings.FACEBOOK_APP_ID &&
      !facebookUrls.every((url) => url?.startsWith('https:')) &&
      'Facebook sign-in needs https in PUBLIC_URL, FACEBOOK_DIALOG_URL and FACEBOOK_GRAPH_URL',
  ].filter((problem) => problem !== false);
}

function refuse(problems: string[]): never {
  throw new StartupError(problems.map((problem) => `Wrong setting: ${problem}.`).join('\n'));
}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environment.validate(Object.fromEntries(given), {
    abortEarly: false,
    stripUnknown: true,
    errors: { wrap: { label: false, array: false } },
  });
  if (result.error) refuse(result.error.details.map(({ message }) => message));

  const { value } = result;
  const production = value.NODE_ENV === 'production' || !!value.PUBLIC_URL?.startsWith('https:');
  const problems = production ? productionProblems(value) : [];
  if (problems.length > 0) refuse(problems);

  return {
    ...value,
    production,
    OPERATOR_EMAIL:
      value.OPERATOR_EMAIL ?? (production || value.SMTP_URL ? undefined : 'operator@localhost'),
    DATA_DIR: path.resolve(value.DATA_DIR),
    WEB_DIR: path.resolve(value.WEB_DIR),
  };
}

/** The process's environment, over the working directory's `.env`. */
export function loadSettings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env);
}
