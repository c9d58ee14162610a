import type {FacilitySummary} from '../../../domain/contract/facility';
import type {Helpline} from '../../../domain/helplines';
import type {Listing} from '../../../domain/phoneBook/openPhoneBook';
import type {RecentCall} from '../../shared/redux/recents';

type Group = 'recentCalls' | 'favourites' | 'helplines';

/** A row of the book is only its number, so that thousands cost nothing until they scroll into view. */
export type Entry =
  | number
  | {kind: 'status'; key: 'status'}
  | {kind: 'group'; key: Group}
  | {kind: 'letter'; key: string}
  | {kind: 'lines'; key: 'lines'; helplines: Helpline[]}
  | {kind: 'place'; key: string; facility: FacilitySummary; calledAt?: string};

/** A stop of the side index. The first has no letter: it is the top of the list. */
export interface Stop {
  letter: string | null;
  position: number;
}

interface Contents {
  calls: RecentCall[];
  favourites: FacilitySummary[];
  helplines: Helpline[];
  listing: Listing;
}

/** Lays the person's own numbers, the helplines and the book out as one list. */
export function arrange({calls, favourites, helplines, listing}: Contents) {
  let entries: Entry[] = [{kind: 'status', key: 'status'}];
  const headings: number[] = [];
  const stops: Stop[] = [{letter: null, position: 0}];

  function addSection(heading: Entry, members: Entry[]) {
    if (members.length > 0) {
      headings.push(entries.length);
      entries = entries.concat(heading, members);
    }
  }

  addSection(
    {kind: 'group', key: 'recentCalls'},
    calls.map(call => ({
      kind: 'place',
      key: `call ${call.facility.id}`,
      ...call,
    })),
  );
  addSection(
    {kind: 'group', key: 'favourites'},
    favourites.map(facility => ({
      kind: 'place',
      key: `favourite ${facility.id}`,
      facility,
    })),
  );

  const lines: Entry[] =
    helplines.length > 0 ? [{kind: 'lines', key: 'lines', helplines}] : [];
  const {rows, sections} = listing;
  // A heading sticks until the next one, and ranked rows have none.
  if (sections.length === 0 && rows.length > 0) {
    return {entries: entries.concat(lines, rows), headings, stops};
  }
  addSection({kind: 'group', key: 'helplines'}, lines);
  sections.forEach(({title, start}, index) => {
    stops.push({letter: title, position: entries.length});
    addSection(
      {kind: 'letter', key: title},
      rows.slice(start, sections[index + 1]?.start),
    );
  });
  return {entries, headings, stops};
}
