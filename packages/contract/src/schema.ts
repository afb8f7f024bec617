import Joi from 'joi';
import { characterCount } from './rules/text';

/** A joi schema together with the type that it lets through, which joi cannot infer. */
export interface Schema<T> {
  readonly joi: Joi.Schema<T>;
  /** Never set: it only carries `T`. */
  readonly type?: [T];
}

export type Infer<S> = S extends Schema<infer T> ? T : never;

type Shape = Record<string, Schema<unknown>>;
type OptionalKeys<S> = { [K in keyof S]: undefined extends Infer<S[K]> ? K : never }[keyof S];
type Flatten<T> = { [K in keyof T]: T[K] };
type InferShape<S> = Flatten<
  { [K in Exclude<keyof S, OptionalKeys<S>>]: Infer<S[K]> } & {
    [K in OptionalKeys<S>]?: Infer<S[K]>;
  }
>;

export interface ObjectSchema<S extends Shape> extends Schema<InferShape<S>> {
  readonly shape: S;
}

/** joi words these for programmers, so a field's own message replaces them. */
const BUILT_IN_ERRORS = [
  'any.only',
  'any.required',
  'string.base',
  'string.email',
  'string.empty',
  'string.max',
  'string.pattern.base',
  'string.pattern.invert.base',
];

function required<T>(joi: Joi.Schema, message?: string): Schema<T> {
  const schema = message
    ? joi.messages(Object.fromEntries(BUILT_IN_ERRORS.map((code) => [code, message])))
    : joi;
  return { joi: schema.required() as Joi.Schema<T> };
}

/** NUL, and halves of surrogate pairs: Postgres can store neither. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Anything but spaces, and the marks and fillers that draw nothing. */
const VISIBLE = /[^\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164]/;

interface TextOptions {
  /** With its article, to finish "Enter …". */
  name: string;
  min?: number;
  max: number;
  /** Keeps line breaks. Otherwise each run of white space becomes one space. */
  multiline?: boolean;
  /** Keeps every character as typed, as a password must. */
  verbatim?: boolean;
}

/** Text that a parent typed. */
export function text({ name, min = 1, max, multiline, verbatim }: TextOptions): Schema<string> {
  const tidy = (typed: string): string => {
    if (verbatim) return typed;
    return multiline ? typed.trim() : typed.trim().replace(/\s+/g, ' ');
  };
  const problemWith = (value: string): string | undefined => {
    const length = verbatim || VISIBLE.test(value) ? characterCount(value) : 0;
    if (UNSTORABLE.test(value)) return `Enter ${name} without hidden control characters`;
    if (characterCount(value) > max) return `Enter ${name} of at most ${max} characters`;
    if (length >= min) return undefined;
    return length === 0 ? `Enter ${name}` : `Enter ${name} of at least ${min} characters`;
  };
  const joi = Joi.string()
    .min(0)
    .description(`${min} to ${max} characters`)
    .custom((typed: string, helpers) => {
      const value = tidy(typed);
      const problem = problemWith(value);
      return problem ? helpers.message({ custom: problem }) : value;
    });
  return required(joi, `Enter ${name}`);
}

/** A string that `read` turns into its stored form, or else `explain` refuses. */
export function parsed(
  description: string,
  read: (typed: string) => string | undefined,
  explain: (typed: string) => string,
): Schema<string> {
  const joi = Joi.string()
    .description(description)
    .custom(
      (typed: string, helpers) =>
        read(typed) ?? helpers.message({ custom: '{#reason}' }, { reason: explain(typed) }),
    );
  return required(joi, explain(''));
}

export function email(): Schema<string> {
  const joi = Joi.string()
    .trim()
    .lowercase()
    .max(254)
    .pattern(UNSTORABLE, { invert: true })
    .email({ tlds: { allow: false } });
  return required(joi, 'Enter an email address, such as sam@example.com');
}

export function matching(pattern: RegExp, message?: string): Schema<string> {
  return required(Joi.string().pattern(pattern), message);
}

/** Stricter than joi's own rule, which accepts brackets that Postgres refuses. */
export function uuid(): Schema<string> {
  const pattern = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
  return required(Joi.string().lowercase().pattern(pattern), '{#label} must be a UUID');
}

/** Any string that the server wrote. What a parent sends takes `text`. */
export function string(): Schema<string> {
  return required(Joi.string().min(0));
}

/** ISO 8601, in years that Postgres can store. */
export function timestamp(): Schema<string> {
  return required(
    Joi.string()
      .isoDate()
      .pattern(/^[12]\d{3}-/),
  );
}

export function boolean(): Schema<boolean> {
  return required(Joi.boolean());
}

export function number(min: number, max: number): Schema<number> {
  return required(Joi.number().min(min).max(max));
}

/** The default ceiling is that of a Postgres `integer`. */
export function integer(min = 0, max = 2 ** 31 - 1): Schema<number> {
  return required(Joi.number().integer().min(min).max(max));
}

export function oneOf<const T extends string>(values: readonly T[]): Schema<T> {
  return required(Joi.string().valid(...values), `{#label} must be one of: ${values.join(', ')}`);
}

export function array<T>(item: Schema<T>): Schema<T[]> {
  return required(Joi.array().items(item.joi.optional()));
}

/** One or more different values. */
export function set<T>(
  item: Schema<T>,
  { max, tooFew, tooMany }: { max: number; tooFew: string; tooMany: string },
): Schema<T[]> {
  const joi = Joi.array().items(item.joi.optional()).min(1).max(max).unique();
  return required(
    joi.messages({ 'any.required': tooFew, 'array.min': tooFew, 'array.max': tooMany }),
  );
}

export function object<S extends Shape>(shape: S): ObjectSchema<S> {
  const keys = Object.fromEntries(Object.entries(shape).map(([key, { joi }]) => [key, joi]));
  return { ...required(Joi.object(keys)), shape };
}

/** Adds a rule that the types cannot state. */
export function where<T>(
  schema: Schema<T>,
  holds: (value: T) => boolean,
  message: string,
): Schema<T> {
  return {
    joi: schema.joi.custom((value: T, helpers) =>
      holds(value) ? value : helpers.message({ custom: message }),
    ),
  };
}

export function optional<T>(schema: Schema<T>): Schema<T | undefined> {
  return { joi: schema.joi.optional() };
}

export function nullable<T>(schema: Schema<T>): Schema<T | null> {
  return { joi: schema.joi.allow(null) };
}

/** The same fields, none of them required. */
export function partial<S extends Shape>(
  shape: S,
): { [K in keyof S]: Schema<Infer<S[K]> | undefined> } {
  const entries = Object.entries(shape).map(([key, schema]) => [key, optional(schema)]);
  return Object.fromEntries(entries) as { [K in keyof S]: Schema<Infer<S[K]> | undefined> };
}
