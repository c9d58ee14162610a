import {z} from 'zod';
import {instant, uuid} from './fields';

export const ENTRY_ML = {min: 1, max: 2000};
export const MAX_ENTRIES_PER_BATCH = 500;
export const MAX_ENTRIES_PER_REPLY = 50_000;
/** In an account's lifetime, deleted entries included. */
export const MAX_WATER_ENTRIES = 1_000_000;

export const waterEntry = z.object({
  id: uuid,
  memberId: uuid,
  ml: z.int().min(ENTRY_ML.min).max(ENTRY_ML.max),
  loggedAt: instant,
});
export type WaterEntry = z.infer<typeof waterEntry>;

/** Entries are checked one by one, so that a bad one never blocks the rest. */
export const waterBatch = z.object({
  entries: z
    .array(z.unknown())
    .max(MAX_ENTRIES_PER_BATCH)
    .describe('Each a WaterEntry'),
});

export const waterReceipt = z.object({
  stored: z.array(uuid),
  refused: z.array(z.object({id: z.string().nullable(), code: z.string()})),
});
export type WaterReceipt = z.infer<typeof waterReceipt>;

export const waterRange = z
  .object({
    memberId: uuid.describe('The whole family when absent'),
    from: instant.describe('Inclusive'),
    to: instant.describe('Exclusive'),
  })
  .partial();
export type WaterRange = z.infer<typeof waterRange>;
