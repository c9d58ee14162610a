import type {Request, RequestHandler} from 'express';
import {
  ipKeyGenerator,
  rateLimit,
  type AugmentedRequest,
} from 'express-rate-limit';
import {LRUCache} from 'lru-cache';
import {ApiError} from '../../domain/contract/errors';
import {MINUTE_MS} from '../../domain/taiwanTime';
import {bearerTokenOf, findSessionOwner} from '../auth/sessions';
import type {ServerContext} from '../context';

/** Feedback is the one thing that a guest can store. */
const FEEDBACK_SHARE = 1 / 100;
const TOKENS_REMEMBERED = 100_000;
const CHECK_AGAIN_MS = 10 * MINUTE_MS;

/** A dual-stack socket spells IPv4 as IPv6, which is slow to parse. */
const addressOf = ({ip = ''}: Request) =>
  ipKeyGenerator(ip.replace(/^::ffff:(?=\d+\.)/, ''));

const perMinute = (limit: number, keyGenerator: (request: Request) => string) =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit: Math.ceil(limit),
    keyGenerator,
    legacyHeaders: false,
    handler(request, response, next) {
      const resetTime = (request as AugmentedRequest).rateLimit?.resetTime;
      const waitMs = resetTime ? resetTime.getTime() - Date.now() : MINUTE_MS;
      const seconds = Math.max(1, Math.ceil(waitMs / 1000));
      response.setHeader('Retry-After', seconds);
      next(
        new ApiError(
          'too_many_requests',
          `Too many requests. Try again in ${seconds} s.`,
        ),
      );
    },
  });

/**
 * A client is an account once its token is known to be real, and otherwise an address.
 * So neighbours on a carrier's address cannot use up an account's share, and a made-up token gains none.
 */
export function createRateLimits(context: ServerContext) {
  const limit = context.settings.RATE_LIMIT_PER_MINUTE;
  // For counting only: each personal route checks the session itself.
  const owners = new LRUCache<string, string>({
    max: TOKENS_REMEMBERED,
    ttl: CHECK_AGAIN_MS,
    ttlResolution: 0,
    allowStale: true,
    noDeleteOnStaleGet: true,
    perf: {now: () => context.now().getTime()},
  });

  const clientOf = (request: Request) =>
    owners.get(bearerTokenOf(request) ?? '') ?? addressOf(request);
  const limitRequests = perMinute(limit, clientOf);
  const limitLookUps = perMinute(limit, addressOf);

  const everyRequest: RequestHandler = (request, response, next) => {
    const token = bearerTokenOf(request);
    if (!token || owners.has(token)) {
      return limitRequests(request, response, next);
    }
    const lastOwner = owners.get(token);
    const lookUp = async (refusal?: unknown) => {
      if (refusal) {
        return next(refusal);
      }
      // While the database is away, routes that do without it still answer.
      const owner = await findSessionOwner(context, token).catch(
        () => lastOwner,
      );
      // Without an owner, this forgets the token.
      owners.set(token, owner);
      return limitRequests(request, response, next);
    };
    return lastOwner ? lookUp() : limitLookUps(request, response, lookUp);
  };

  return {everyRequest, feedback: perMinute(limit * FEEDBACK_SHARE, clientOf)};
}
