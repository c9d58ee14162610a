import type {Facility} from '../../domain/contract/facility';
import type {SearchHit, SearchPage} from '../../domain/contract/search';
import {oncePer} from '../../domain/once';

type Hit = {facility: Facility} & Omit<SearchHit, keyof Facility>;

// Not Buffer.from, whose small results each keep a shared 8 kB slab alive.
const encoder = new TextEncoder();

/** A facility's JSON after its opening brace. Writing 20 anew would take longer than finding them. */
const fieldsOf = oncePer((facility: Facility) =>
  encoder.encode(JSON.stringify(facility).slice(1)),
);

/** The JSON of a SearchPage. */
export function encodePage(
  hits: Hit[],
  {page, hasMore}: Omit<SearchPage, 'items'>,
): Buffer {
  const parts: Uint8Array[] = [
    Buffer.from(`{"page":${page},"hasMore":${hasMore},"items":[`),
  ];
  hits.forEach(({facility, distanceKm, queue}, index) => {
    const start = `{"distanceKm":${distanceKm},"queue":${JSON.stringify(queue)},`;
    parts.push(
      Buffer.from(index > 0 ? `,${start}` : start),
      fieldsOf(facility),
    );
  });
  return Buffer.concat([...parts, Buffer.from(']}')]);
}
