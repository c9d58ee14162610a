import {Router} from 'express';
import {uuid} from '../../domain/contract/fields';
import {parseRequest} from '../../domain/contract/parseRequest';
import {waterBatch, waterRange} from '../../domain/contract/water';
import {readEntries} from '../../domain/water/intake';
import {userIdOf} from '../auth/sessions';
import type {ServerContext} from '../context';
import {deleteEntry, listEntries, storeEntries} from './entries';

export const waterRoutes = (context: ServerContext) =>
  Router()
    .get('/water-entries', async (request, response) => {
      const userId = await userIdOf(context, request);
      const range = parseRequest(waterRange, request.query);
      response.json({items: await listEntries(context.db, userId, range)});
    })
    .post('/water-entries', async (request, response) => {
      const userId = await userIdOf(context, request);
      const {entries} = parseRequest(waterBatch, request.body);
      const sent = readEntries(entries, context.now());
      response.json(await storeEntries(context.db, userId, sent));
    })
    .delete('/water-entries/:id', async (request, response) => {
      const userId = await userIdOf(context, request);
      const id = parseRequest(uuid, request.params.id);
      await deleteEntry(context.db, userId, id);
      response.status(204).end();
    });
