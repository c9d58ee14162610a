import {isUtf8} from 'node:buffer';
import {parse} from 'node:querystring';
import {json, type RequestHandler} from 'express';
import {ApiError} from '../../domain/contract/errors';

const MAX_BODY_KB = 256;
const MAX_BODY_DEPTH = 8;

const MAX_BODY_BYTES = MAX_BODY_KB * 1024;

const tooLarge = () =>
  new ApiError('too_large', `The body must be ${MAX_BODY_KB} kB at most.`);

const notJson = () =>
  new ApiError(
    'invalid_request',
    'The body must be a JSON object, in UTF-8 and not compressed.',
  );

const tooDeep = () =>
  new ApiError(
    'invalid_request',
    `The body must be nested ${MAX_BODY_DEPTH} levels deep at most.`,
  );

const isDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 ||
    Object.values(value).some(inner => isDeeperThan(levels - 1, inner)));

const parseJson = json({
  limit: MAX_BODY_BYTES,
  inflate: false,
  // A body under another Content-Type would otherwise be dropped in silence.
  type: () => true,
  verify(_request, _response, bytes) {
    if (!isUtf8(bytes)) {
      throw notJson();
    }
  },
});

export const readBody: RequestHandler = (request, response, next) => {
  // The parser would refuse it too, but only once all of it had arrived.
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw tooLarge();
  }
  parseJson(request, response, (error?: {status?: number}) => {
    if (error) {
      next(error.status === 413 ? tooLarge() : notJson());
    } else {
      next(isDeeperThan(MAX_BODY_DEPTH, request.body) ? tooDeep() : undefined);
    }
  });
};

/** An empty value counts as absent. Throws URIError on a bad escape, which `parse` alone would turn into other text. */
export function parseQuery(query: string | null) {
  decodeURIComponent(query ?? '');
  return Object.fromEntries(
    Object.entries(parse(query ?? '')).filter(([, value]) => value !== ''),
  );
}
