import type {ErrorRequestHandler, RequestHandler} from 'express';
import type {Logger} from 'pino';
import {ApiError} from '../../domain/contract/errors';
import {isDatabaseAway} from '../database/isDatabaseAway';

export const noSuchRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'There is no such route.');
};

function refusalFor(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof URIError) {
    return new ApiError('invalid_request', 'The address is badly encoded.');
  }
  return isDatabaseAway(error)
    ? new ApiError('database_away', 'The database is away. Try again shortly.')
    : new ApiError('internal', 'Something went wrong on the server.');
}

export const replyWithError =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, _request, response, _next) => {
    const {status, code, message} = refusalFor(error);
    if (status >= 500) {
      log.error({err: error}, 'request failed');
    }
    response.status(status).json({error: {code, message}});
  };
