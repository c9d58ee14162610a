import type {SearchFilters} from '../contract/search';
import {fold} from '../readings/fold';
import {taiwanTime} from '../taiwanTime';
import {GENERAL_PRACTICE} from '../vocabulary/searchWords';
import {addressTerms} from './addressTerms';
import {candidatesOf} from './candidates';
import type {Catalogue} from './catalogue';
import {COST} from './costs';
import {saysEmergencyRoomShuts} from './notes';
import {phoneTerms} from './phoneTerms';
import {readQuery, stepsWithTypos} from './query';
import {
  addRow,
  addRows,
  allRows,
  hasRow,
  keepRows,
  noRows,
  type RowSet,
} from './rowSet';
import {createScorer, type Scorer} from './scorer';
import {isKind} from './term';
import {specialtiesUnder} from './vocabulary';
import {opensWhen, readWhen, type Place} from './when';
import {wordTerms} from './wordTerms';

type Criteria = Pick<
  SearchFilters,
  'q' | 'type' | 'specialty' | 'region' | 'emergency'
> & {district?: string};

export interface Match extends Scorer {
  /** The rows that pass the filters and are worth scoring. */
  candidates: RowSet;
  asksForEmergency?: boolean;
}

function matchText(catalogue: Catalogue, typed: string): Match {
  const query = readQuery(typed);
  if (!query) {
    return {
      candidates: allRows(catalogue.size),
      favoured: noRows(catalogue.size),
      costOf: () => COST.plain,
    };
  }
  const words = wordTerms(query, catalogue);
  const found = [
    ...words,
    ...addressTerms(query, catalogue, words),
    ...phoneTerms(query, catalogue),
  ];
  const terms = query.steps.map((_, at) =>
    found.filter(term => term.from === at),
  );

  // Nobody who types 牙醫 means 雅宜.
  const kinds = words.filter(word => isKind(word) && word.cost === COST.plain);
  const steps = stepsWithTypos(query, at =>
    kinds.some(({from, to}) => from <= at && at < to),
  );
  const {candidates, named} = candidatesOf(catalogue, steps, terms);
  return {
    candidates,
    asksForEmergency: words.some(
      word =>
        word.facet === 'service' &&
        (word.cost <= COST.unfinishedEnglishWord ||
          word.cost === COST.misspeltWord),
    ),
    ...createScorer(catalogue, {...query, steps}, terms, named),
  };
}

function withSpecialty(found: Match, {by}: Catalogue, given: string): Match {
  const specialties = specialtiesUnder(given);
  const specialists = by.specialty().rowsOf(specialties);
  const standIns = GENERAL_PRACTICE.standsInFor.includes(specialties[0]!)
    ? [GENERAL_PRACTICE.specialty]
    : [];
  keepRows(
    found.candidates,
    by.specialty().rowsOf([...specialties, ...standIns]),
  );
  return {
    ...found,
    costOf: row =>
      found.costOf(row) + (hasRow(specialists, row) ? 0 : COST.generalPractice),
  };
}

function withFilters(
  found: Match,
  catalogue: Catalogue,
  criteria: Criteria,
): Match {
  const {by} = catalogue;
  for (const facet of ['type', 'region', 'district'] as const) {
    const value = criteria[facet];
    if (value) {
      keepRows(found.candidates, by[facet]().rowsOf([value]));
    }
  }
  if (criteria.emergency) {
    keepRows(found.candidates, by.service().rowsOf(['emergency']));
  }
  return criteria.specialty
    ? withSpecialty(found, catalogue, criteria.specialty)
    : found;
}

const withExtraCost = (
  found: Match,
  extra: (row: number) => number,
): Match => ({
  ...found,
  costOf: row => found.costOf(row) + extra(row),
});

/** 明天藥局 may be a name as well as a day. */
function withNamesakes(
  found: Match,
  catalogue: Catalogue,
  typed: string,
): Match {
  const text = fold(typed);
  const named = noRows(catalogue.size);
  catalogue
    .names()
    .forEach((names, row) => names.includes(text) && addRow(named, row));
  addRows(found.candidates, named);
  addRows(found.favoured, named);
  return {
    ...found,
    costOf: row => (hasRow(named, row) ? COST.wholeName : found.costOf(row)),
  };
}

/** The one matcher behind search, the map and the phone book. Hours change too often to be catalogued, so `placeAt` gives them. */
export function match(
  catalogue: Catalogue,
  criteria: Criteria,
  placeAt: (row: number) => Place,
  now: Date,
): Match {
  const {q = '', emergency} = criteria;
  const {when, rest} = readWhen(q);
  let found = withFilters(matchText(catalogue, rest), catalogue, criteria);
  const isEmergency = emergency || found.asksForEmergency;
  if (isEmergency) {
    found = withExtraCost(found, row => {
      const place = placeAt(row);
      return place.hospitalLevel === 'district' && saysEmergencyRoomShuts(place)
        ? COST.partTimeEmergencyRoom
        : 0;
    });
  }
  if (when.length === 0) {
    return found;
  }
  const opens = opensWhen(when, taiwanTime(now));
  found = withExtraCost(found, row => {
    const place = placeAt(row);
    // The hours that a hospital gives are those of its clinics, not of its emergency room.
    return (isEmergency && place.hasEmergencyRoom) || opens(place)
      ? 0
      : Infinity;
  });
  return withNamesakes(found, catalogue, q);
}
