import {z} from 'zod';
import {calendarDate} from '../../../domain/contract/fields';
import {PlainError} from '../../PlainError';
import {parseAddress} from '../address';
import {jsonText, readPoint} from './cells';
import {collectRows, Skip} from './collectRows';
import {LONGEST_TEXT} from './listing';
import type {Position, Source} from './source';

const mapEntry = z.object({
  hosp_id: jsonText,
  hosp_addr: jsonText,
  wgs_lat: jsonText,
  wgs_lon: jsonText,
});

/** A download's note of its day, and of the lists that arrived whole. */
const receipt = z.object({
  downloadedOn: calendarDate,
  checksums: z.array(z.string()),
});
export type Receipt = z.infer<typeof receipt>;

const knownDocument = z.union([
  z.object({mapdata: z.array(z.unknown())}),
  receipt,
]);

function readPosition(
  id: string,
  entry: z.infer<typeof mapEntry>,
): Position | Skip {
  const {hosp_addr: address = '', wgs_lat: lat = '', wgs_lon: lng = ''} = entry;
  const point = readPoint(lat, lng);
  return point
    ? {id, ...point, address: parseAddress(address.slice(0, LONGEST_TEXT))}
    : new Skip('the coordinates are missing or outside Taiwan');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new PlainError(
      `it is not valid JSON, and may be cut off (${(error as Error).message}).`,
    );
  }
}

/** The look-up site's reply of coordinates, or a download's receipt. */
export async function readJson(file: string, text: string): Promise<Source> {
  const {data} = knownDocument.safeParse(parseJson(text));
  if (!data) {
    throw new PlainError(
      'it is JSON, but neither the coordinates (a "mapdata" list), a download\'s receipt, nor records with a "hosP_ID", one a line.',
    );
  }
  if ('downloadedOn' in data) {
    return {format: 'receipt', file, ...data};
  }
  const rows = data.mapdata.map((value, index) => {
    const entry = mapEntry.safeParse(value).data;
    return {
      at: `entry ${index + 1}`,
      code: entry?.hosp_id,
      fields: entry ?? new Skip('not a place with coordinates'),
    };
  });
  return {
    format: 'coordinates',
    ...(await collectRows(file, rows, readPosition)),
  };
}
