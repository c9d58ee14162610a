import {Router} from 'express';
import {slotRange} from '../../domain/contract/appointment';
import {ApiError} from '../../domain/contract/errors';
import type {FacilityDetails} from '../../domain/contract/facility';
import {parseRequest} from '../../domain/contract/parseRequest';
import {searchRequest} from '../../domain/contract/search';
import type {ServerContext} from '../context';
import {loadNews} from './news';
import {loadQueue} from './queues';
import {sendPage} from './sendPage';
import {loadSlots} from './slots';

export function facilityRoutes({db, directory, now}: ServerContext): Router {
  const router = Router();

  function facilityOf(id: string) {
    const facility = directory.find(id);
    if (!facility) {
      throw new ApiError('not_found', 'There is no such facility.');
    }
    return facility;
  }

  router.get('/facilities', (request, response) => {
    const search = parseRequest(searchRequest, request.query);
    const {hits, hasMore} = directory.search(search, now());
    const items = hits.map(({facility, distanceKm}) => ({
      facility,
      distanceKm,
      queue: directory.queueOf(facility.id),
    }));
    sendPage(response, items, {page: search.page ?? 1, hasMore});
  });

  router.get('/facilities/:id', async (request, response) => {
    const facility = facilityOf(request.params.id);
    const news = facility.listed ? await loadNews(db, facility.id, now()) : [];
    response.json({...facility, news} satisfies FacilityDetails);
  });

  router.get('/facilities/:id/queue', async (request, response) => {
    const {id} = facilityOf(request.params.id);
    response.json({queue: await loadQueue(db, id)});
  });

  router.get('/facilities/:id/slots', async (request, response) => {
    const {id} = facilityOf(request.params.id);
    const range = parseRequest(slotRange, request.query);
    response.json({items: await loadSlots(db, id, range)});
  });

  return router;
}
