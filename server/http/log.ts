import type {Request, RequestHandler} from 'express';
import type {Logger} from 'pino';
import {faultOf, isDatabaseAway} from '../database/isDatabaseAway';

const SLOW_MS = 1000;

/** Messages and PostgreSQL's details can quote what someone typed, so only an error's kind and place are kept. */
function describeError(error: unknown) {
  const {name, message = '', stack = ''}: Partial<Error> = Object(error);
  const fault = faultOf(error);
  return {
    type: name,
    code: fault.code,
    constraint: fault.constraint,
    message: isDatabaseAway(error) ? fault.message : undefined,
    stack: stack.replace(message, '').match(/(?<=^ +at ).+/gm),
  };
}

export const withoutPersonalData = (log: Logger): Logger =>
  log.child({}, {serializers: {err: describeError}});

/** The route's pattern, never its address, which holds ids, positions and search text. */
export const routeOf = ({method, route}: Request) =>
  `${method} ${route?.path ?? '*'}`;

/** Logs refused and slow requests, and the rest at level debug. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const status = response.statusCode;
      const ms = Math.round(performance.now() - start);
      const level = status >= 400 || ms >= SLOW_MS ? 'info' : 'debug';
      log[level]({route: routeOf(request), status, ms}, 'request');
    });
    next();
  };
