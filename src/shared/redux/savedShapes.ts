import {z} from 'zod';
import {profile} from '../../../domain/contract/account';
import {facilitySummary} from '../../../domain/contract/facility';
import {feedbackRequest} from '../../../domain/contract/feedback';
import {regionCode} from '../../../domain/contract/fields';

const texts = z.array(z.string());

/** What a saved slice must look like to be opened. A damaged one starts afresh, so the app always starts. */
export const SAVED_SHAPES = {
  account: z.object({profile: profile.nullable()}),
  preferences: z.object({
    region: regionCode,
    language: z.enum(['zh-TW', 'en']).nullable(),
  }),
  recents: z.object({
    calls: z.array(
      z.object({facility: facilitySummary, calledAt: z.iso.datetime()}),
    ),
    searches: texts,
  }),
  // Entries are left for the server to judge one by one, so that a bad one costs no other.
  waterQueue: z.object({
    queues: z.record(
      z.string(),
      z.object({logged: z.array(z.object({id: z.string()})), undoneIds: texts}),
    ),
  }),
  reminderMarks: z.object({
    deviceId: z.string().nullable(),
    registration: z.object({userId: z.string(), since: z.number()}).nullable(),
    closedOffers: texts,
    seenTimes: z.record(z.string(), z.number()),
  }),
  feedbackDraft: z.object({
    kind: feedbackRequest.shape.kind,
    facilityName: z.string(),
    regionCode: regionCode.nullable(),
    message: z.string(),
  }),
};
