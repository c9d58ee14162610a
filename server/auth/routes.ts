import {Router} from 'express';
import {
  profile,
  signInRequest,
  type SignInReply,
} from '../../domain/contract/account';
import {parseRequest} from '../../domain/contract/parseRequest';
import {findOrCreateProfile} from '../account/profiles';
import type {ServerContext} from '../context';
import {inTransaction} from '../database/pool';
import {spendIdToken, verifyIdToken} from './idTokens';
import {endSession, startSession} from './sessions';

/** A name that cannot be stored must not keep its owner out. */
const claimedName = profile.shape.displayName.catch('');

export function authRoutes(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/session', async (request, response) => {
    const proof = parseRequest(signInRequest, request.body);
    const claims = await verifyIdToken(context, proof);
    const reply: SignInReply = await inTransaction(context.db, async client => {
      await spendIdToken(client, claims);
      const owner = await findOrCreateProfile(client, {
        authUid: `${proof.provider}:${claims.sub}`,
        displayName: claimedName.parse(claims.name) || proof.displayName || '',
        regionCode: proof.regionCode,
      });
      const token = await startSession(client, owner.id, context.now());
      return {token, profile: owner};
    });
    response.json(reply);
  });

  router.delete('/auth/session', async (request, response) => {
    await endSession(context, request);
    response.status(204).end();
  });

  return router;
}
