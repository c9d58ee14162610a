import type {Response} from 'express';
import type {Facility} from '../../domain/contract/facility';
import type {SearchHit, SearchPage} from '../../domain/contract/search';
import {oncePer} from '../../domain/once';
import {encodeToKeep, sendSplicedItems} from '../http/sendSpliced';

type Hit = {facility: Facility} & Omit<SearchHit, keyof Facility>;

/** A facility's JSON without its braces. Writing 20 anew would take longer than finding them. */
const fieldsOf = oncePer((facility: Facility) =>
  encodeToKeep(JSON.stringify(facility).slice(1, -1)),
);

/** Replies with a SearchPage. */
export function sendPage(
  response: Response,
  hits: Hit[],
  paging: Omit<SearchPage, 'items'>,
) {
  sendSplicedItems(
    response,
    hits.map(
      ({distanceKm, queue}) =>
        `"distanceKm":${distanceKm},"queue":${queue && JSON.stringify(queue)},`,
    ),
    hits.map(({facility}) => fieldsOf(facility)),
    paging,
  );
}
