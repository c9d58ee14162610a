import {z} from 'zod';
import {facilityType} from '../contract/facility';
import {facilityId, latitude, longitude} from '../contract/fields';
import {marker} from '../contract/markers';
import {viewport} from './viewport';

const position = z.object({lat: latitude, lng: longitude});
const colour = z.string().regex(/^#[0-9a-f]{6}$/i);

const look = z.object({
  dark: z.boolean(),
  english: z.boolean(),
  fontScale: z.number().positive(),
  title: z.string(),
  typeColours: z.record(facilityType, colour),
});
export type Look = z.infer<typeof look>;

const labelledMarker = marker.extend({label: z.string()});
export type LabelledMarker = z.infer<typeof labelledMarker>;

const toPage = z.discriminatedUnion('type', [
  z.object({type: z.literal('look'), look}),
  z.object({type: z.literal('cover'), top: z.number().min(0)}),
  z.object({type: z.literal('focus'), positions: z.array(position).min(1)}),
  z.object({type: z.literal('zoom'), by: z.number()}),
  z.object({type: z.literal('markers'), markers: z.array(labelledMarker)}),
  z.object({type: z.literal('position'), position: position.nullable()}),
  z.object({
    type: z.literal('selection'),
    id: facilityId.nullable(),
    coveredBottom: z.number().min(0),
  }),
]);
export type ToPage = z.infer<typeof toPage>;

const toApp = z.discriminatedUnion('type', [
  z.object({type: z.literal('listening')}),
  z.object({type: z.literal('ready')}),
  z.object({type: z.literal('failed')}),
  z.object({type: z.literal('moved'), viewport}),
  z.object({type: z.literal('picked'), id: facilityId.nullable()}),
]);
export type ToApp = z.infer<typeof toApp>;

const readerOf =
  <Message>(schema: z.ZodType<Message>) =>
  (text: string): Message | null => {
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      return null;
    }
  };

/** Each gives null for anything but a whole, known message. */
export const readToPage = readerOf(toPage);
export const readToApp = readerOf(toApp);
