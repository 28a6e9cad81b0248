import * as z from 'zod';

export const ERROR_STATUS = {
  invalid_request: 400,
  unauthorized: 401,
  token_expired: 401,
  session_revoked: 401,
  pro_required: 403,
  limit_reached: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  source_unavailable: 503,
  busy: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string()});

/** A refusal in the API's own words. The server throws it to answer, and the app throws it on reading that answer. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
