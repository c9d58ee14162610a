import {z} from 'zod';
import {profile} from '../../domain/contract/account';
import {appointment, slot} from '../../domain/contract/appointment';
import * as facility from '../../domain/contract/facility';
import {favourite} from '../../domain/contract/favourite';
import {marker} from '../../domain/contract/markers';
import {member} from '../../domain/contract/member';
import {facilityId, regionCode} from '../../domain/contract/fields';
import {liveListing, region} from '../../domain/contract/region';
import {reminder, reminderDraft} from '../../domain/contract/reminder';
import {searchFilters, searchHit} from '../../domain/contract/search';
import {waterEntry} from '../../domain/contract/water';

type Json = z.core.JSONSchema.JSONSchema;

/** Written out once, and called by name everywhere else. */
export const NAMED_TYPES: Record<string, z.ZodType> = {
  FacilityId: facilityId,
  RegionCode: regionCode,
  Region: region,
  OpeningPeriod: facility.openingPeriod,
  FacilitySummary: facility.facilitySummary,
  Facility: facility.facility,
  NewsItem: facility.newsItem,
  QueueStatus: facility.queueStatus,
  LiveListing: liveListing,
  SearchFilters: searchFilters,
  SearchHit: searchHit,
  Marker: marker,
  Slot: slot,
  Profile: profile,
  Appointment: appointment,
  Favourite: favourite,
  ReminderDraft: reminderDraft,
  Reminder: reminder,
  Member: member,
  WaterEntry: waterEntry,
};

const FORMATS: Record<string, string> = {
  uuid: 'uuid',
  date: 'date',
  'date-time': 'instant',
};
const ONE_LINE = 72;

const fieldsOf = (schema: unknown) =>
  schema instanceof z.ZodObject ? schema.shape : {};

/** Marks a named type with its name, and an extension of one with its base in place of the inherited fields. */
function markNames(schema: unknown, json: Json) {
  const named = Object.entries(NAMED_TYPES);
  json.title ??= named.find(([, type]) => type === schema)?.[0];
  for (const [name, type] of named) {
    const inherited = Object.entries(fieldsOf(type));
    const isBase =
      type !== schema &&
      inherited.length > 0 &&
      inherited.every(([key, field]) => fieldsOf(schema)[key] === field);
    if (isBase) {
      json.base = name;
      inherited.forEach(([key]) => delete json.properties?.[key]);
    }
  }
}

function range(min: number | undefined, max: number | undefined) {
  return max === undefined || max === Number.MAX_SAFE_INTEGER
    ? ''
    : `(${min ?? 0}..${max})`;
}

function writeObject(json: Json): string {
  const fields = Object.entries(json.properties ?? {}).map(([name, value]) => {
    const field = value as Json;
    return [
      `${name}${json.required?.includes(name) ? '' : '?'}: ${write(field)}`,
      'default' in field ? ` = ${JSON.stringify(field.default)}` : '',
      field.description ? `  // ${field.description}` : '',
    ].join('');
  });
  const base = json.base ? `${json.base} & ` : '';
  const line = fields.join(', ');
  return line.length <= ONE_LINE && !/\/\/|\n/.test(line)
    ? `${base}{${line}}`
    : `${base}{\n${fields.join('\n').replace(/^/gm, '  ')}\n}`;
}

function write(json: Json): string {
  if (json.title) {
    return json.title;
  }
  if (json.anyOf) {
    return json.anyOf.map(write).join(' | ');
  }
  if (Array.isArray(json.type)) {
    return json.type.map(type => write({...json, type})).join(' | ');
  }
  if (json.enum || json.const) {
    return (json.enum ?? [json.const]).map(value => `"${value}"`).join(' | ');
  }
  switch (json.type) {
    case 'object':
      return writeObject(json);
    case 'array':
      return `${write(json.items as Json)}[]${range(json.minItems, json.maxItems)}`;
    case 'string':
      return (
        FORMATS[json.format ?? ''] ??
        (json.pattern
          ? `/${json.pattern}/`
          : `string${range(json.minLength, json.maxLength)}`)
      );
    case 'number':
    case 'integer':
      return json.type + range(json.minimum, json.maximum);
    default:
      return json.type ?? 'JSON';
  }
}

function toJson(schema: z.ZodType): Json {
  return z.toJSONSchema(schema, {
    override: ({zodSchema, jsonSchema}) => markNames(zodSchema, jsonSchema),
  });
}

/** A schema in a notation close to TypeScript's. */
export const describeSchema = (schema: z.ZodType) => write(toJson(schema));

/** What a named type stands for. */
export const defineSchema = (schema: z.ZodType) =>
  write({...toJson(schema), title: undefined});
