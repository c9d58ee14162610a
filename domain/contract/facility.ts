import {z} from 'zod';
import {SESSIONS} from '../taiwanTime';
import {
  calendarDate,
  facilityId,
  instant,
  latitude,
  longitude,
  regionCode,
  uuid,
} from './fields';

export const FACILITY_TYPES = ['clinic', 'pharmacy', 'hospital'] as const;
export const facilityType = z.enum(FACILITY_TYPES);
export type FacilityType = z.infer<typeof facilityType>;

const clock = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

export const openingPeriod = z.object({
  day: z.int().min(0).max(6).describe('0 is Sunday'),
  open: clock,
  close: clock.describe('Runs into the next day when not after `open`'),
});
export type OpeningPeriod = z.infer<typeof openingPeriod>;

/** What a row shows, and what the phone book keeps for use offline. */
export const facilitySummary = z.object({
  id: facilityId,
  type: facilityType,
  name: z.string().describe('The legal name'),
  displayName: z.string().describe('The name people use'),
  nameEn: z.string().describe('The English or romanised name'),
  specialties: z.array(z.string()),
  regionCode,
  district: z.string().nullable(),
  street: z.string().nullable(),
  address: z.string(),
  phone: z.string().nullable().describe('E.164'),
  phoneExtension: z.string().nullable(),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  hours: z.array(openingPeriod).describe('Clock times given by staff'),
  usualWeek: z
    .int()
    .nullable()
    .describe('Usual sessions from public data: bit day × 3 + session'),
  verified: z.boolean(),
  bookingEnabled: z.boolean().describe('True only when it can be booked now'),
  closed: z.boolean().describe('Closed down for good'),
  hospitalLevel: z.enum(['medicalCentre', 'regional', 'district']).nullable(),
  hasEmergencyRoom: z.boolean(),
  psychiatric: z.boolean(),
});
export type FacilitySummary = z.infer<typeof facilitySummary>;

/** The `source` of a place from the NHI Administration's files. */
export const NHI_SOURCE = 'nhi';

export const facility = facilitySummary.extend({
  listed: z
    .boolean()
    .describe('Has online data; false unless its region is live'),
  stepFree: z.boolean(),
  registrationFee: z.int().nullable().describe('New Taiwan dollars'),
  website: z.string().nullable().describe('An http or https address'),
  usualWeekNote: z.string().nullable(),
  usualWeekDate: calendarDate
    .nullable()
    .describe('When the week and its note were published'),
  source: z.string(),
  sourceDate: calendarDate
    .nullable()
    .describe("The data's own date, where the source gives one"),
  updatedAt: instant,
});
export type Facility = z.infer<typeof facility>;

export const queueStatus = z.object({
  facilityId,
  session: z.enum(SESSIONS),
  nowServing: z.int(),
  open: z.boolean(),
  updatedAt: instant,
});
export type QueueStatus = z.infer<typeof queueStatus>;

export const newsItem = z.object({
  id: uuid,
  facilityId,
  text: z.string(),
  pinned: z.boolean(),
  publishedAt: instant,
});
export type NewsItem = z.infer<typeof newsItem>;

export const facilityDetails = facility.extend({news: z.array(newsItem)});
export type FacilityDetails = z.infer<typeof facilityDetails>;
