import {searchFilters, type SearchHit} from './contract/search';

/** Beyond this, an emergency room is likely to be the nearer help. */
const NEAR_KM = 10;

/** Whether the API would take this text. The phone book keeps to the same limit. */
export const isSearchable = (text: string) =>
  searchFilters.shape.q.safeParse(text).success;

export const isAnyNear = (hits: Pick<SearchHit, 'distanceKm'>[]) =>
  hits.some(({distanceKm}) => distanceKm !== null && distanceKm <= NEAR_KM);
