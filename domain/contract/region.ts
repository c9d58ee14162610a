import {z} from 'zod';
import {queueStatus} from './facility';
import {facilityId, latitude, longitude, regionCode} from './fields';

export const region = z.object({
  code: regionCode,
  name: z.string(),
  nameEn: z.string(),
  live: z.boolean(),
  lat: latitude,
  lng: longitude,
});
export type Region = z.infer<typeof region>;

/** A listed place's online data, laid over the saved phone book. */
export const liveListing = z.object({
  facilityId,
  bookingEnabled: z.boolean(),
  queue: queueStatus.nullable(),
});
export type LiveListing = z.infer<typeof liveListing>;
