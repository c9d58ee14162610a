import type {Response} from 'express';
import type {Facility} from '../../domain/contract/facility';
import type {SearchHit, SearchPage} from '../../domain/contract/search';
import {oncePer} from '../../domain/once';
import {encodeToKeep, sendSpliced} from '../http/sendSpliced';

type Hit = {facility: Facility} & Omit<SearchHit, keyof Facility>;

/** A facility's JSON after its opening brace. Writing 20 anew would take longer than finding them. */
const fieldsOf = oncePer((facility: Facility) =>
  encodeToKeep(JSON.stringify(facility).slice(1)),
);

/** Replies with a SearchPage. */
export function sendPage(
  response: Response,
  hits: Hit[],
  {page, hasMore}: Omit<SearchPage, 'items'>,
) {
  const texts = hits
    .map(
      ({distanceKm, queue}, index) =>
        `${index ? ',' : ''}{"distanceKm":${distanceKm},"queue":${queue && JSON.stringify(queue)},`,
    )
    .concat(']}');
  texts[0] = `{"page":${page},"hasMore":${hasMore},"items":[${texts[0]}`;
  sendSpliced(
    response,
    texts,
    hits.map(({facility}) => fieldsOf(facility)),
  );
}
