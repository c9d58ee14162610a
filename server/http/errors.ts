import {STATUS_CODES} from 'node:http';
import type {Duplex} from 'node:stream';
import type {ErrorRequestHandler, RequestHandler} from 'express';
import type {Logger} from 'pino';
import {ApiError} from '../../domain/contract/errors';
import {isDatabaseAway} from '../database/isDatabaseAway';
import {routeOf} from './log';

const bodyOf = ({code, message}: ApiError) => ({error: {code, message}});

export const noSuchRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'There is no such route.');
};

function refusalFor(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof URIError) {
    return new ApiError(
      'invalid_request',
      'The address must be percent-encoded UTF-8.',
    );
  }
  return isDatabaseAway(error)
    ? new ApiError('database_away', 'The database is away. Try again shortly.')
    : new ApiError('internal', 'Something went wrong on the server.');
}

export const replyWithError =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const refusal = refusalFor(error);
    if (refusal.status >= 500 && refusal !== error) {
      log.error({route: routeOf(request), err: error}, 'request failed');
    }
    if (response.headersSent) {
      response.destroy();
    } else {
      response.status(refusal.status).json(bodyOf(refusal));
    }
  };

function refusalOfUnreadable({code}: NodeJS.ErrnoException): ApiError {
  switch (code) {
    case 'HPE_HEADER_OVERFLOW':
      return new ApiError('too_large', 'The address or headers are too long.');
    case 'HPE_INVALID_URL':
      return refusalFor(new URIError());
    default:
      return new ApiError('invalid_request', 'The request is not valid HTTP.');
  }
}

/** Answers a request that Node could not read, and that Express therefore never sees. */
export function replyToUnreadable(
  error: NodeJS.ErrnoException,
  socket: Duplex,
) {
  // A request that a weak signal held up gets no refusal, so that the app sends it again.
  if (!socket.writable || error.code === 'ERR_HTTP_REQUEST_TIMEOUT') {
    socket.destroy();
    return;
  }
  const refusal = refusalOfUnreadable(error);
  const body = JSON.stringify(bodyOf(refusal));
  const reply = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
    '',
    body,
  ];
  socket.end(reply.join('\r\n'), () => socket.destroy());
}
