import {Router} from 'express';
import {uuid} from '../../domain/contract/fields';
import {memberChange, newMember} from '../../domain/contract/member';
import {parseRequest} from '../../domain/contract/parseRequest';
import {userIdOf} from '../auth/sessions';
import type {ServerContext} from '../context';
import {addMember, changeMember, deleteMember, listMembers} from './members';

export const memberRoutes = (context: ServerContext) =>
  Router()
    .get('/members', async (request, response) => {
      const userId = await userIdOf(context, request);
      response.json({items: await listMembers(context.db, userId)});
    })
    .post('/members', async (request, response) => {
      const userId = await userIdOf(context, request);
      const member = parseRequest(newMember, request.body);
      response.status(201).json(await addMember(context.db, userId, member));
    })
    .patch('/members/:id', async (request, response) => {
      const userId = await userIdOf(context, request);
      const id = parseRequest(uuid, request.params.id);
      const change = parseRequest(memberChange, request.body);
      response.json(await changeMember(context.db, userId, id, change));
    })
    .delete('/members/:id', async (request, response) => {
      const userId = await userIdOf(context, request);
      const id = parseRequest(uuid, request.params.id);
      await deleteMember(context, userId, id);
      response.status(204).end();
    });
