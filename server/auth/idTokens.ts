import {errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey} from 'jose';
import type {Provider, SignInRequest} from '../../domain/contract/account';
import {ApiError} from '../../domain/contract/errors';
import type {ServerServices} from '../context';
import type {Queryable} from '../database/pool';
import {statement} from '../database/statement';
import {PROVIDER_RULES} from './providers';
import {sha256} from './sha256';

const CLOCK_TOLERANCE_SECONDS = 30;

const refusal = (reason: string) =>
  new ApiError('invalid_id_token', `The ID token was refused: ${reason}.`);

/** Tells keys that could not be fetched from a key that the provider does not have. */
const keyFinder =
  ({signingKeys, log}: ServerServices, provider: Provider): JWTVerifyGetKey =>
  async (header, token) => {
    try {
      return await signingKeys[provider](header, token);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw error;
      }
      log.error({provider, err: error}, 'signing keys unavailable');
      throw new ApiError(
        'provider_away',
        `${PROVIDER_RULES[provider].name} could not be reached to check the sign-in. Try again shortly.`,
      );
    }
  };

/** Returns the claims of a token that the provider signed for this app. */
export async function verifyIdToken(
  services: ServerServices,
  {provider, idToken, nonce}: SignInRequest,
): Promise<JWTPayload> {
  const rules = PROVIDER_RULES[provider];
  const audience = services.settings[rules.audienceSetting];
  if (audience.length === 0) {
    throw new ApiError(
      'provider_off',
      `Sign-in with ${rules.name} is not set up on this server.`,
    );
  }

  const {payload} = await jwtVerify(idToken, keyFinder(services, provider), {
    algorithms: [rules.algorithm],
    issuer: rules.issuers,
    audience,
    requiredClaims: ['exp'],
    currentDate: services.now(),
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? refusal(error.message) : error;
  });

  if (typeof payload.sub !== 'string' || !payload.sub) {
    throw refusal('it names nobody');
  }
  if (!nonce && rules.needsNonce) {
    throw refusal('its nonce must be sent with it');
  }
  if (nonce && payload.nonce !== rules.nonceClaim(nonce)) {
    throw refusal('the nonce does not match');
  }
  return payload;
}

const insertUsedToken = statement<
  [claimsHash: Buffer, expiry?: number],
  {isNew: true}
>(
  'insert-used-token',
  `INSERT INTO used_id_tokens (claims_hash, expires_at) VALUES ($1, to_timestamp($2))
   ON CONFLICT DO NOTHING RETURNING true AS "isNew"`,
);

/** A token is known by its claims, because one signature can be respelt as other valid ones. */
export async function spendIdToken(client: Queryable, claims: JWTPayload) {
  const claimsHash = sha256(JSON.stringify(claims));
  const [added] = await insertUsedToken(client, claimsHash, claims.exp);
  if (!added) {
    throw refusal('it has been used before');
  }
}
