import KDBush from 'kdbush';
import type {Facility} from '../../domain/contract/facility';
import type {MarkerRequest} from '../../domain/contract/markers';
import type {Viewport} from '../../domain/map/viewport';
import {MINUTE_MS} from '../../domain/taiwanTime';
import type {Directory} from '../facilities/directory';

function indexByPosition(facilities: Facility[]) {
  const places = facilities.flatMap(({id, type, displayName, lat, lng}) =>
    lat === null || lng === null ? [] : {id, type, displayName, lat, lng},
  );
  const tree = new KDBush(places.length);
  places.forEach(({lat, lng}) => tree.add(lng, lat));
  tree.finish();
  return ({west, south, east, north}: Viewport) =>
    tree.range(west, south, east, north).map(index => places[index]!);
}

/**
 * Finds the matches that may lie in a request's area. The Map tab's eight
 * choices of chips each match thousands of places, so each has an index by position.
 */
export function createPlaceFinder(directory: Directory) {
  const indexes = new Map<
    string,
    {asOf: string; within: ReturnType<typeof indexByPosition>}
  >();

  return (request: MarkerRequest, now: Date) => {
    const {west, south, east, north, zoom, type, openNow, ...narrower} =
      request;
    if (Object.values(narrower).some(Boolean)) {
      return directory.matching(request, now);
    }
    const chips = `${type} ${Boolean(openNow)}`;
    const minute = openNow ? Math.floor(now.getTime() / MINUTE_MS) : 0;
    const asOf = `${directory.version} ${minute}`;
    let index = indexes.get(chips);
    if (index?.asOf !== asOf) {
      index = {
        asOf,
        within: indexByPosition(directory.matching({type, openNow}, now)),
      };
      indexes.set(chips, index);
    }
    return index.within({west, south, east, north, zoom});
  };
}
