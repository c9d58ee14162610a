import type {SearchFilters} from '../contract/search';
import {GENERAL_PRACTICE} from '../vocabulary/searchWords';
import {addressTerms} from './addressTerms';
import {candidatesOf} from './candidates';
import type {Catalogue} from './catalogue';
import {COST} from './costs';
import {phoneTerms} from './phoneTerms';
import {readQuery, stepsWithTypos} from './query';
import {allRows, hasRow, keepRows, noRows, type RowSet} from './rowSet';
import {createScorer, type Scorer} from './scorer';
import {isKind} from './term';
import {specialtiesUnder} from './vocabulary';
import {wordTerms} from './wordTerms';

type Criteria = Pick<
  SearchFilters,
  'q' | 'type' | 'specialty' | 'region' | 'emergency'
> & {district?: string};

export interface Match extends Scorer {
  /** The rows that pass the filters and are worth scoring. */
  candidates: RowSet;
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

/** The one matcher behind search, the map and the phone book. */
export function match(catalogue: Catalogue, criteria: Criteria): Match {
  const {by} = catalogue;
  const result = matchText(catalogue, criteria.q ?? '');
  for (const facet of ['type', 'region', 'district'] as const) {
    const value = criteria[facet];
    if (value) {
      keepRows(result.candidates, by[facet]().rowsOf([value]));
    }
  }
  if (criteria.emergency) {
    keepRows(result.candidates, by.service().rowsOf(['emergency']));
  }
  return criteria.specialty
    ? withSpecialty(result, catalogue, criteria.specialty)
    : result;
}
