import type { FieldErrors } from './validate';

/** Each kind of refusal, with its HTTP status. */
export const errorStatuses = {
  invalid_input: 400,
  invalid_cursor: 400,
  invalid_code: 400,
  unsafe_goods: 400,
  objectionable_text: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  wrong_password: 403,
  account_restricted: 403,
  not_allowed: 403,
  not_found: 404,
  email_taken: 409,
  id_taken: 409,
  wrong_state: 409,
  item_limit: 409,
  request_limit: 409,
  meetup_limit: 409,
  upload_limit: 409,
  alert_limit: 409,
  wanted_limit: 409,
  photo_number_taken: 409,
  /** `fields` names each path to upload again. */
  photo_missing: 409,
  too_large: 413,
  unusable_picture: 415,
  unsupported_type: 415,
  too_fast: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export interface ErrorBody {
  error: { code: ErrorCode; message: string; fields?: FieldErrors };
}

/** The server throws this and the client throws it again. Its message is fit to show a parent. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields: FieldErrors | undefined;
  /** Sent as the `Retry-After` header. */
  retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, fields?: FieldErrors) {
    super(message);
    this.code = code;
    this.status = errorStatuses[code];
    this.fields = fields;
  }

  /** A refusal that a form shows beside one field. */
  static ofField(code: ErrorCode, field: string, message: string): Refusal {
    return new Refusal(code, message, { [field]: message });
  }

  static retryLater(code: ErrorCode, message: string, retryAfterSeconds: number): Refusal {
    return Object.assign(new Refusal(code, message), { retryAfterSeconds });
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

/** No answer came, so the call may or may not have taken effect. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';

  constructor(cause: unknown) {
    super('Can’t reach Hand-Me-Down. Check your connection and try again.', { cause });
  }
}
