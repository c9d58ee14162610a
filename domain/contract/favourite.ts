import {z} from 'zod';
import {facilitySummary, queueStatus} from './facility';
import {facilityId, instant, uuid} from './fields';

export const MAX_PINS = 8;
export const MAX_FAVOURITES = 1000;

export const favourite = z.object({
  userId: uuid,
  facilityId,
  pinned: z.boolean(),
  pinOrder: z.int().nullable(),
  addedAt: instant,
  facility: facilitySummary,
  queue: queueStatus.nullable(),
});
export type Favourite = z.infer<typeof favourite>;

export const pinsRequest = z.object({
  facilityIds: z
    .array(facilityId)
    .max(MAX_FAVOURITES)
    .refine(ids => new Set(ids).size === ids.length, 'Holds an id twice'),
  knownPins: z
    .array(facilityId)
    .max(MAX_PINS)
    .optional()
    .describe(
      "The pins that the phone last saw. With it, another phone's changes since then are kept",
    ),
});
