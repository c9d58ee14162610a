import {z} from 'zod';
import {facility, facilityType, queueStatus} from './facility';
import {
  flagParameter,
  latitude,
  longitude,
  numberParameter,
  regionCode,
  text,
} from './fields';

export const PAGE_SIZE = 20;
export const MAX_QUERY_LENGTH = 100;

export const searchFilters = z
  .object({
    q: text(0, MAX_QUERY_LENGTH),
    type: facilityType,
    specialty: text(1, 40),
    region: regionCode,
    openNow: flagParameter,
    booking: flagParameter,
    verified: flagParameter,
    emergency: flagParameter.describe(
      'Emergency rooms, psychiatric ones aside',
    ),
  })
  .partial();
export type SearchFilters = z.infer<typeof searchFilters>;

export const searchRequest = searchFilters
  .extend({
    page: numberParameter(z.int().min(1).max(100_000)).optional(),
    lat: numberParameter(latitude).optional(),
    lng: numberParameter(longitude).optional(),
  })
  .refine(
    ({lat, lng}) => (lat === undefined) === (lng === undefined),
    'Give both lat and lng, or neither',
  );
export type SearchRequest = z.infer<typeof searchRequest>;

export const searchHit = facility.extend({
  distanceKm: z.number().nullable(),
  queue: queueStatus.nullable(),
});
export type SearchHit = z.infer<typeof searchHit>;

export const searchPage = z.object({
  items: z.array(searchHit),
  page: z.int(),
  hasMore: z.boolean(),
});
export type SearchPage = z.infer<typeof searchPage>;
