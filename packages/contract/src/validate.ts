import type { Schema } from './schema';

/** The first problem with each field, by the field's name. */
export type FieldErrors = Partial<Record<string, string>>;

export type Validated<T> =
  { ok: true; value: T } | { ok: false; message: string; fields: FieldErrors };

/** Checks and tidies input. Forms and the server both call this, so they cannot disagree. */
export function validate<T>(
  schema: Schema<T>,
  input: unknown,
  { stripUnknown = false } = {},
): Validated<T> {
  // joi is far quicker with its default options, and they differ only for input that fails.
  const quick = schema.joi.validate(input);
  if (!quick.error) return { ok: true, value: quick.value };

  const result = schema.joi.validate(input, {
    abortEarly: false,
    stripUnknown,
    errors: { wrap: { label: false } },
  });
  if (!result.error) return { ok: true, value: result.value };

  const { details } = result.error;
  const firstOfEach = details.map(({ path, message }) => [path[0] ?? 'body', message]).reverse();
  return {
    ok: false,
    message: details[0]?.message ?? result.error.message,
    fields: Object.fromEntries(firstOfEach) as FieldErrors,
  };
}
