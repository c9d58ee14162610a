import {Router} from 'express';
import {markerRequest} from '../../domain/contract/markers';
import {parseRequest} from '../../domain/contract/parseRequest';
import {clusterMarkers} from '../../domain/map/clusterMarkers';
import type {ServerContext} from '../context';
import {createPlaceFinder} from './placeFinder';

export function markerRoutes({directory, now}: ServerContext): Router {
  const findPlaces = createPlaceFinder(directory);
  return Router().get('/markers', (request, response) => {
    const query = parseRequest(markerRequest, request.query);
    response.json({items: clusterMarkers(findPlaces(query, now()), query)});
  });
}
