import {Router} from 'express';
import {profile, signInRequest} from '../../domain/contract/account';
import {parseRequest} from '../../domain/contract/parseRequest';
import type {ServerContext} from '../context';
import {verifyIdToken} from './idTokens';
import {endSession} from './sessions';
import {signIn} from './signIn';

/** A name that cannot be stored must not keep its owner out. */
const claimedName = profile.shape.displayName.catch('');

export function authRoutes(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/session', async (request, response) => {
    const proof = parseRequest(signInRequest, request.body);
    const claims = await verifyIdToken(context, proof);
    const person = {
      authUid: `${proof.provider}:${claims.sub}`,
      displayName: claimedName.parse(claims.name) || proof.displayName || '',
      regionCode: proof.regionCode,
    };
    response.json(await signIn(context.db, claims, person, context.now()));
  });

  router.delete('/auth/session', async (request, response) => {
    await endSession(context, request);
    response.status(204).end();
  });

  return router;
}
