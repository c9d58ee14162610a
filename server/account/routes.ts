import {Router} from 'express';
import {profileChange} from '../../domain/contract/account';
import {parseRequest} from '../../domain/contract/parseRequest';
import {userIdOf} from '../auth/sessions';
import type {ServerContext} from '../context';
import {changeProfile, deleteAccount, loadProfile} from './profiles';

export const accountRoutes = (context: ServerContext) =>
  Router()
    .get('/account', async (request, response) => {
      const userId = await userIdOf(context, request);
      response.json(await loadProfile(context.db, userId));
    })
    .patch('/account', async (request, response) => {
      const userId = await userIdOf(context, request);
      const change = parseRequest(profileChange, request.body);
      response.json(await changeProfile(context.db, userId, change));
    })
    .delete('/account', async (request, response) => {
      await deleteAccount(context, await userIdOf(context, request));
      response.status(204).end();
    });
