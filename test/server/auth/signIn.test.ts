import {createHash, randomUUID} from 'node:crypto';
import {
  createRemoteJWKSet,
  decodeJwt,
  decodeProtectedHeader,
  exportJWK,
  exportSPKI,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import {pino} from 'pino';
import {createDevIssuer} from '../../../dev/issuer';
import {createApi} from '../../../server/api';
import {listen} from '../../../server/listen';
import {call, refusal} from '../../support/call';
import {startTestServer} from '../../support/server';

const NOW = new Date('2031-05-05T04:00:00Z');
const NOW_SECONDS = NOW.getTime() / 1000;
const REFUSED = refusal(401, 'invalid_id_token');

let server;
beforeAll(async () => {
  server = await startTestServer({now: () => NOW});
});
afterAll(() => server.stop());

const signIn = (json, at = server) => call(at, 'POST /auth/session', {json});

const proofOf = async (provider, claims, nonce) => ({
  provider,
  nonce,
  idToken: await server.issuer.sign(provider, {sub: randomUUID(), ...claims}),
});

/** Runs `work` against a second API on the same database. */
async function withAnotherApi(services, work) {
  const api = await createApi({...server.context, ...services});
  const listener = await listen(api.app, 0, '127.0.0.1');
  try {
    await work({url: `http://127.0.0.1:${listener.port}`});
  } finally {
    await listener.close();
    await api.close();
  }
}

test.each([
  ['google', 'https://accounts.google.com', 'RS256'],
  ['apple', 'https://appleid.apple.com', 'RS256'],
  ['line', 'https://access.line.me', 'ES256'],
])('signs in with %s, twice to one account', async (provider, iss, alg) => {
  const replies = [];
  for (const name of ['陳美玲', 'A later name']) {
    const {body: proof} = await call(server, 'POST /dev/id-token', {
      json: {provider, subject: 'same-subject', name},
    });
    expect(decodeJwt(proof.idToken).iss).toBe(iss);
    expect(decodeProtectedHeader(proof.idToken).alg).toBe(alg);
    replies.push((await signIn({provider, ...proof, regionCode: 'KHH'})).body);
  }
  const [first, second] = replies;
  expect(first.profile).toMatchObject({
    authUid: `${provider}:same-subject`,
    displayName: '陳美玲',
    regionCode: 'KHH',
  });
  expect(second.profile).toEqual(first.profile);
  expect(second.token).not.toBe(first.token);
});

test("takes Google's issuer without its scheme", async () => {
  const proof = await proofOf('google', {iss: 'accounts.google.com'});
  expect((await signIn(proof)).status).toBe(200);
});

test.each([undefined, 42, 'a\0b', '名'.repeat(101)])(
  'takes the name sent beside the token when the token holds %j',
  async name => {
    const proof = await proofOf('google', {name});
    const {body} = await signIn({...proof, displayName: '王小明'});
    expect(body.profile.displayName).toBe('王小明');
  },
);

test.each([
  ['another issuer', {iss: 'https://appleid.apple.com'}],
  ['no issuer', {iss: undefined}],
  ["another app's audience", {aud: 'another-app'}],
  ["another provider's audience", {aud: 'dev-apple-client'}],
  ['no audience', {aud: undefined}],
  ['a past expiry', {exp: NOW_SECONDS - 31}],
  ['no expiry', {exp: undefined}],
  ['a future start', {nbf: NOW_SECONDS + 300}],
  ['no subject', {sub: undefined}],
  ['an empty subject', {sub: ''}],
])('refuses a token with %s', async (_, claims) => {
  expect(await signIn(await proofOf('google', claims))).toMatchObject(REFUSED);
});

test('refuses tokens that the provider did not sign', async () => {
  const provider = 'google';
  const {idToken} = await proofOf(provider);
  const claims = decodeJwt(idToken);
  const [header, , signature] = idToken.split('.');
  const [, otherClaims] = (await proofOf(provider)).idToken.split('.');
  const publicKey = await exportSPKI(server.issuer.signingKeys.google());

  for (const forged of [
    await (await createDevIssuer(() => NOW)).sign(provider, claims),
    [header, otherClaims, signature].join('.'),
    new UnsecuredJWT(claims).encode(),
    await new SignJWT(claims)
      .setProtectedHeader({alg: 'HS256'})
      .sign(Uint8Array.from(Buffer.from(publicKey))),
    await server.issuer.sign('line', claims),
    'not a token',
  ]) {
    expect(await signIn({provider, idToken: forged})).toMatchObject(REFUSED);
  }
  expect((await signIn({provider, idToken})).status).toBe(200);
});

const HASHED = createHash('sha256').update('n0nce').digest('hex');

test.each([
  ['apple', HASHED, 'n0nce', 200],
  ['apple', HASHED, HASHED, 401],
  ['apple', 'n0nce', 'n0nce', 401],
  ['apple', HASHED, undefined, 401],
  ['apple', undefined, undefined, 401],
  ['line', 'n0nce', 'n0nce', 200],
  ['line', 'n0nce', 'other', 401],
  ['line', 'n0nce', '', 401],
  ['line', undefined, 'n0nce', 401],
  ['google', undefined, undefined, 200],
  ['google', 'made by the SDK', undefined, 200],
  ['google', 'n0nce', 'other', 401],
])(
  '%s: nonce %j, sent as %j, gives %i',
  async (provider, nonce, sent, status) => {
    const proof = await proofOf(provider, {nonce}, sent);
    expect((await signIn(proof)).status).toBe(status);
  },
);

describe('an ID token is taken once', () => {
  test('when two servers get it at the same moment', async () => {
    const proof = await proofOf('google');
    await withAnotherApi({}, async other => {
      const replies = await Promise.all(
        [server, other, server, other].map(at => signIn(proof, at)),
      );
      const statuses = replies.map(reply => reply.status).sort();
      expect(statuses).toEqual([200, 401, 401, 401]);
    });
  });

  const P256_ORDER =
    0xffffffff00000000ffffffffffffffffbce6faada7179e84f3b9cac2fc632551n;

  const withNegatedS = signature => {
    const hex = Buffer.from(signature, 'base64url').toString('hex');
    const s = (P256_ORDER - BigInt(`0x${hex.slice(64)}`)).toString(16);
    const twin = hex.slice(0, 64) + s.padStart(64, '0');
    return Buffer.from(twin, 'hex').toString('base64url');
  };
  const withSpareBitSet = signature =>
    signature.replace(/.$/, last =>
      String.fromCharCode(last.charCodeAt(0) + 1),
    );

  test.each([withNegatedS, withSpareBitSet])(
    'when its signature is respelt: %p',
    async respell => {
      const proof = await proofOf('line', {nonce: 'n'}, 'n');
      const idToken = proof.idToken.replace(/[^.]+$/, respell);
      expect(idToken).not.toBe(proof.idToken);
      expect((await signIn(proof)).status).toBe(200);
      expect(await signIn({...proof, idToken})).toMatchObject(
        refusal(401, 'invalid_id_token', /used before/),
      );
    },
  );

  test('when its account has since been deleted', async () => {
    const proof = await proofOf('google');
    const {token} = (await signIn(proof)).body;
    expect((await call(server, 'DELETE /account', {token})).status).toBe(204);
    expect(await signIn(proof)).toMatchObject(REFUSED);
  });
});

test('a provider with no audiences is off, and the others stay on', async () => {
  const settings = {...server.context.settings, GOOGLE_CLIENT_IDS: []};
  await withAnotherApi({settings}, async other => {
    expect(await signIn(await proofOf('google'), other)).toMatchObject(
      refusal(400, 'provider_off', /Google/),
    );
    const line = await proofOf('line', {nonce: 'n'}, 'n');
    expect((await signIn(line, other)).status).toBe(200);
  });
});

test('keys that cannot be fetched are an outage, after which the same token works', async () => {
  let keys = null;
  const keyServer = await listen(
    (_, response) =>
      response.writeHead(keys ? 200 : 502).end(JSON.stringify({keys})),
    0,
    '127.0.0.1',
  );
  const remote = createRemoteJWKSet(
    new URL(`http://127.0.0.1:${keyServer.port}`),
  );
  const services = {
    signingKeys: {google: remote, line: remote},
    log: pino({level: 'silent'}),
  };

  await withAnotherApi(services, async other => {
    const proof = await proofOf('google');
    expect(await signIn(proof, other)).toMatchObject({
      status: 503,
      body: {error: {message: expect.stringMatching(/Google could not be/)}},
    });

    keys = [await exportJWK(server.issuer.signingKeys.google())];
    expect((await signIn(proof, other)).status).toBe(200);

    const byUnlistedKey = await proofOf('line', {nonce: 'n'}, 'n');
    expect(await signIn(byUnlistedKey, other)).toMatchObject(REFUSED);
  }).finally(keyServer.close);
});
