import {promisify} from 'node:util';
import {gunzip} from 'node:zlib';
import {Router} from 'express';
import {ApiError} from '../../domain/contract/errors';
import {regionCode} from '../../domain/contract/fields';
import type {LiveListing, Region} from '../../domain/contract/region';
import {REGION_CODES, REGIONS} from '../../domain/regions';
import type {ServerContext} from '../context';
import {statement} from '../database/statement';
import {createRegionShelf} from './shelf';

const liveRegions = statement<[], Pick<Region, 'code'>>(
  'live-regions',
  'SELECT code FROM regions WHERE live',
);

function regionOf(code: string) {
  const region = regionCode.safeParse(code).data;
  if (!region) {
    throw new ApiError('not_found', 'There is no such region.');
  }
  return region;
}

export function regionRoutes({db, directory, now}: ServerContext): Router {
  const router = Router();
  const shelfOf = createRegionShelf(directory, now);

  router.get('/regions', async (_request, response) => {
    const rows = await liveRegions(db);
    const items: Region[] = REGION_CODES.map(code => ({
      code,
      ...REGIONS[code],
      live: rows.some(row => row.code === code),
    }));
    response.json({items});
  });

  router.get('/regions/:code/phone-book', async (request, response) => {
    const book = shelfOf(regionOf(request.params.code)).phoneBook();
    response
      .type('json')
      .vary('Accept-Encoding')
      .set({ETag: book.etag, 'Cache-Control': 'no-cache'});
    // Express's own check gives up on the `no-cache` that fetch adds to a conditional request.
    if (request.get('If-None-Match')?.includes(book.etag)) {
      response.status(304).end();
    } else if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(await book.gzipped);
    } else {
      response.send(await promisify(gunzip)(await book.gzipped));
    }
  });

  router.get('/regions/:code/live', (request, response) => {
    const {online} = shelfOf(regionOf(request.params.code));
    const items: LiveListing[] = online.map(({id, bookingEnabled}) => ({
      facilityId: id,
      bookingEnabled,
      queue: directory.queueOf(id),
    }));
    response.json({items});
  });

  return router;
}
