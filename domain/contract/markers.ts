import {z} from 'zod';
import {facilityType} from './facility';
import {facilityId, latitude, longitude, numberParameter} from './fields';
import {searchFilters} from './search';

export const markerRequest = searchFilters
  .extend({
    west: numberParameter(longitude),
    south: numberParameter(latitude),
    east: numberParameter(longitude),
    north: numberParameter(latitude),
    zoom: numberParameter(z.number().min(0).max(22)),
  })
  .refine(
    ({west, south, east, north}) => west <= east && south <= north,
    'Give west before east, and south before north',
  );
export type MarkerRequest = z.infer<typeof markerRequest>;

export const marker = z.object({
  lat: latitude,
  lng: longitude,
  count: z.int(),
  type: facilityType.nullable().describe('Null when its places differ in type'),
  places: z
    .array(
      z.object({
        id: facilityId,
        type: facilityType,
        name: z.string(),
        nameEn: z.string(),
      }),
    )
    .describe(
      'Every place at this spot; empty for a cluster that zooming splits',
    ),
});
export type Marker = z.infer<typeof marker>;
