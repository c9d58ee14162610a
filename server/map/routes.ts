import {Router} from 'express';
import {markerRequest} from '../../domain/contract/markers';
import {parseRequest} from '../../domain/contract/parseRequest';
import {clusterLayer} from '../../domain/map/clusterMarkers';
import type {ServerContext} from '../context';
import {createLayers} from './layers';

export function markerRoutes({directory, now}: ServerContext): Router {
  const layerFor = createLayers(directory);
  return Router().get('/markers', (request, response) => {
    const {west, south, east, north, zoom, ...filters} = parseRequest(
      markerRequest,
      request.query,
    );
    const area = {west, south, east, north, zoom};
    response.json({items: clusterLayer(layerFor(filters, now()), area)});
  });
}
