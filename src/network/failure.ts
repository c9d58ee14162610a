import {ApiError, type ErrorCode} from '../../domain/contract/errors';

/** The server gave no answer, so the request may or may not have been carried out. */
export class NoReplyError extends Error {
  readonly code: 'offline' | 'timeout';

  constructor(code: 'offline' | 'timeout') {
    super(`No reply from the server (${code})`);
    this.name = 'NoReplyError';
    this.code = code;
  }
}

export type Failure = ErrorCode | NoReplyError['code'];

export const failureOf = (error: unknown): Failure =>
  error instanceof ApiError || error instanceof NoReplyError
    ? error.code
    : 'internal';

/** For a deletion: what another phone or an earlier try has removed is no failure. */
export function ignoreIfGone(error: unknown): void {
  if (failureOf(error) !== 'not_found') {
    throw error;
  }
}
