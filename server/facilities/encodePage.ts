import type {Facility} from '../../domain/contract/facility';
import type {SearchHit, SearchPage} from '../../domain/contract/search';

type Hit = {facility: Facility} & Omit<SearchHit, keyof Facility>;

// Writing 20 facilities as JSON takes longer than finding them, so each is written once.
// A changed facility is a new object, which leaves its old entry behind.
const encoded = new WeakMap<Facility, Buffer>();

/** A facility's JSON after its opening brace. */
function fieldsOf(facility: Facility): Buffer {
  let fields = encoded.get(facility);
  if (!fields) {
    fields = Buffer.from(JSON.stringify(facility).slice(1));
    encoded.set(facility, fields);
  }
  return fields;
}

/** The JSON of a SearchPage. */
export function encodePage(
  hits: Hit[],
  {page, hasMore}: Omit<SearchPage, 'items'>,
): Buffer {
  const parts: Buffer[] = [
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
