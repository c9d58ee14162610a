import type {Meaning} from './dictionary';
import type {RowSet} from './rowSet';

/** A stretch of the query that describes places by something other than their Chinese name. */
export interface Term {
  facet: Meaning['facet'] | 'phone' | 'address';
  from: number;
  to: number;
  cost: number;
  rows: RowSet;
}

export const isKind = ({facet}: Pick<Term, 'facet'>) =>
  facet === 'type' ||
  facet === 'specialty' ||
  facet === 'service' ||
  facet === 'sign';

export const isPlace = ({facet}: Pick<Term, 'facet'>) =>
  facet === 'region' || facet === 'district';
