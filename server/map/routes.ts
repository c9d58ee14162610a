import {Router} from 'express';
import {markerRequest} from '../../domain/contract/markers';
import {parseRequest} from '../../domain/contract/parseRequest';
import {clusterMarkers} from '../../domain/map/clusterMarkers';
import type {ServerContext} from '../context';

export const markerRoutes = ({directory, now}: ServerContext): Router =>
  Router().get('/markers', (request, response) => {
    const query = parseRequest(markerRequest, request.query);
    response.json({
      items: clusterMarkers(directory.matching(query, now()), query),
    });
  });
