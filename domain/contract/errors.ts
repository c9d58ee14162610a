export const STATUS_OF_ERROR = {
  invalid_request: 400,
  provider_off: 400,
  unauthorized: 401,
  invalid_id_token: 401,
  not_found: 404,
  slot_full: 409,
  already_booked: 409,
  id_taken: 409,
  too_large: 413,
  booking_unavailable: 422,
  slot_started: 422,
  cancel_too_late: 422,
  not_cancellable: 422,
  pin_limit: 422,
  not_a_favourite: 422,
  member_limit: 422,
  self_member: 422,
  record_limit: 422,
  time_has_passed: 422,
  appointment_cancelled: 422,
  too_many_requests: 429,
  internal: 500,
  database_away: 503,
  provider_away: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_OF_ERROR;

/** A refusal: thrown by the rules, sent by the server, and thrown again by the app's client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_OF_ERROR[code];
  }
}
