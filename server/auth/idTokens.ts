import {errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey} from 'jose';
import type {Provider, SignInRequest} from '../../domain/contract/account';
import {ApiError} from '../../domain/contract/errors';
import type {ServerServices} from '../context';
import {PROVIDER_RULES} from './providers';

const CLOCK_TOLERANCE_SECONDS = 30;

export const idTokenRefused = (reason: string) =>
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
    throw error instanceof errors.JOSEError
      ? idTokenRefused(error.message)
      : error;
  });

  if (typeof payload.sub !== 'string' || !payload.sub) {
    throw idTokenRefused('it names nobody');
  }
  if (!nonce && rules.needsNonce) {
    throw idTokenRefused('its nonce must be sent with it');
  }
  if (nonce && payload.nonce !== rules.nonceClaim(nonce)) {
    throw idTokenRefused('the nonce does not match');
  }
  return payload;
}
