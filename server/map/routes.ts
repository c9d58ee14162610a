import {Router} from 'express';
import {LRUCache} from 'lru-cache';
import {markerRequest} from '../../domain/contract/markers';
import {parseRequest} from '../../domain/contract/parseRequest';
import {markerFinder, type KeptLayer} from '../../domain/map/markerFinder';
import type {ServerContext} from '../context';

/** At about 50 bytes each. */
const PLACES_KEPT = 600_000;

export function markerRoutes({directory, now}: ServerContext): Router {
  const findMarkers = markerFinder(
    directory,
    new LRUCache<string, KeptLayer>({
      max: 100,
      maxSize: PLACES_KEPT,
      sizeCalculation: ({layer}) => layer.places.length + 1,
    }),
  );
  return Router().get('/markers', (request, response) => {
    const wanted = parseRequest(markerRequest, request.query);
    response.json({items: findMarkers(wanted, now())});
  });
}
