import {Router} from 'express';
import {pinsRequest} from '../../domain/contract/favourite';
import {facilityId} from '../../domain/contract/fields';
import {parseRequest} from '../../domain/contract/parseRequest';
import {userIdOf} from '../auth/sessions';
import type {ServerContext} from '../context';
import {addQueues, sendWithFacilities} from '../http/replies';
import {
  addFavourite,
  favouriteFields,
  listFavourites,
  removeFavourite,
  setPins,
} from './favourites';

export const favouriteRoutes = (context: ServerContext) =>
  Router()
    .get('/favourites', async (request, response) => {
      const userId = await userIdOf(context, request);
      const favourites = await listFavourites(context.db, userId);
      addQueues(context.directory, favourites);
      await sendWithFacilities(
        response,
        context.directory,
        favourites,
        favouriteFields,
      );
    })
    .put('/favourites/:facilityId', async (request, response) => {
      const userId = await userIdOf(context, request);
      const id = parseRequest(facilityId, request.params.facilityId);
      await addFavourite(context, userId, id);
      response.status(204).end();
    })
    .delete('/favourites/:facilityId', async (request, response) => {
      const userId = await userIdOf(context, request);
      const id = parseRequest(facilityId, request.params.facilityId);
      await removeFavourite(context.db, userId, id);
      response.status(204).end();
    })
    .put('/pins', async (request, response) => {
      const userId = await userIdOf(context, request);
      const {facilityIds, knownPins} = parseRequest(pinsRequest, request.body);
      await setPins(context.db, userId, facilityIds, knownPins);
      response.status(204).end();
    });
