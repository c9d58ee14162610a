import {z} from 'zod';
import {REGION_CODES} from '../regions';

/** Lower-cased, as PostgreSQL returns it, so that ids compare equal. */
export const uuid = z.guid().toLowerCase();

/** The NHI Administration's code. */
export const facilityId = z.string().regex(/^[0-9A-Za-z]{1,20}$/);

export const regionCode = z.enum(REGION_CODES);

const inThisEra = (value: string) => /^2[01]\d\d-/.test(value);
const OUT_OF_ERA = 'The year must be between 2000 and 2199';

/** ISO 8601 with an offset, in any year. The seconds may be left out. */
export const anyInstant = z
  .string()
  .overwrite(value => value.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00'))
  .check(z.iso.datetime({offset: true, abort: true}));

export const instant = anyInstant
  .refine(inThisEra, {error: OUT_OF_ERA, abort: true})
  .overwrite(value => new Date(value).toISOString());

export const calendarDate = z.iso.date().refine(inThisEra, OUT_OF_ERA);

/** Counts as PostgreSQL does, so that a rare character such as 𠀋 is one and not two. */
export const characterCount = (value: string) => [...value].length;

const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** Trimmed text that PostgreSQL can store unchanged. */
export const text = (min: number, max: number) =>
  z
    .string()
    .trim()
    .refine(
      value => !value.includes('\0') && !LONE_SURROGATE.test(value),
      'Holds a character that cannot be stored',
    )
    .refine(
      value => characterCount(value) >= min && characterCount(value) <= max,
      `Must be ${min} to ${max} characters`,
    )
    .meta({minLength: min, maxLength: max});

/** A query-string flag: `true` or `false`. */
export const flagParameter = z.stringbool({truthy: ['true'], falsy: ['false']});

/** A query-string number. */
export const numberParameter = (range: z.ZodNumber) =>
  z
    .string()
    .regex(/^-?\d+(\.\d+)?(e-?\d+)?$/, 'Must be a number')
    .transform(Number)
    .pipe(range);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item)});
