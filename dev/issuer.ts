import {randomUUID} from 'node:crypto';
import {json, Router} from 'express';
import {generateKeyPair, SignJWT, type JWTPayload} from 'jose';
import {z} from 'zod';
import {PROVIDERS, type Provider} from '../domain/contract/account';
import {text} from '../domain/contract/fields';
import {parseRequest} from '../domain/contract/parseRequest';
import {
  forEachProvider,
  PROVIDER_RULES,
  type AudienceSetting,
} from '../server/auth/providers';

const TOKEN_LIFETIME_SECONDS = 600;

const audiences: Record<AudienceSetting, string> = {
  GOOGLE_CLIENT_IDS: 'dev-google-client',
  APPLE_CLIENT_IDS: 'dev-apple-client',
  LINE_CHANNEL_IDS: 'dev-line-channel',
};

const tokenRequest = z.object({
  provider: z.enum(PROVIDERS),
  subject: text(1, 255),
  name: text(0, 100).optional(),
});

/** Plays Google, Apple and LINE, with keys that last as long as the process. */
export async function createDevIssuer(now = () => new Date()) {
  const [RS256, ES256] = await Promise.all([
    generateKeyPair('RS256'),
    generateKeyPair('ES256'),
  ]);
  const keysOf = (provider: Provider) =>
    ({RS256, ES256})[PROVIDER_RULES[provider].algorithm];

  /** Signs `claims`, laid over those of a valid token. */
  function sign(provider: Provider, claims: JWTPayload) {
    const {issuers, algorithm, audienceSetting} = PROVIDER_RULES[provider];
    const issuedAt = Math.floor(now().getTime() / 1000);
    return new SignJWT({
      iss: issuers[0],
      aud: audiences[audienceSetting],
      iat: issuedAt,
      exp: issuedAt + TOKEN_LIFETIME_SECONDS,
      jti: randomUUID(),
      ...claims,
    })
      .setProtectedHeader({alg: algorithm})
      .sign(keysOf(provider).privateKey);
  }

  async function issue({
    provider,
    subject,
    name,
  }: z.infer<typeof tokenRequest>): Promise<{idToken: string; nonce?: string}> {
    const {needsNonce, nonceClaim} = PROVIDER_RULES[provider];
    const nonce = needsNonce ? randomUUID() : undefined;
    const claims = {sub: subject, name, nonce: nonce && nonceClaim(nonce)};
    return {idToken: await sign(provider, claims), nonce};
  }

  const routes = Router();
  routes.post('/dev/id-token', json(), async (request, response) => {
    response.json(await issue(parseRequest(tokenRequest, request.body)));
  });

  return {
    signingKeys: forEachProvider(provider => () => keysOf(provider).publicKey),
    audiences,
    sign,
    issue,
    routes,
  };
}
