import {z} from 'zod';
import {PlainError} from '../../PlainError';
import {KINDS, type Kind, type Listing} from '../place';
import {websiteIn} from '../website';
import {jsonText, readPoint} from './cells';
import {collectRows, otherKind, Skip, type RawRow} from './collectRows';
import {EMERGENCY_SERVICE, readListing} from './listing';
import {CUT_OFF} from './readLines';
import type {Source} from './source';

const KIND_BY_NAME = new Map<string, Kind>([
  ['醫學中心', KINDS.medicalCentre],
  ['區域醫院', KINDS.regional],
  ['地區醫院', KINDS.district],
  ['基層醫療單位', KINDS.clinic],
  ['特約藥局', KINDS.pharmacy],
]);

const lookUpRecord = z.object({
  hosP_ID: jsonText,
  hosP_CNT_TYPE: jsonText,
  hosP_TYPE_NAME: jsonText,
  hosP_NAME: jsonText,
  hosP_ADDR: jsonText,
  hosptel: jsonText,
  latitude: jsonText,
  longitude: jsonText,
  funC_TYPE: jsonText,
  srV_LIST: jsonText,
  firsT_AID_LEVEL: jsonText,
  nonE_OBS: jsonText,
  fee: z
    .object({regisT_FEE_NAME: jsonText, regisT_URL_NAME: jsonText})
    .nullish(),
});
type LookUpRecord = z.infer<typeof lookUpRecord>;

function feeIn(sentence: string): number | null {
  const amount = /^\D*(\d{1,2},\d{3}|\d{1,5}) ?元/.exec(
    sentence.normalize('NFKC'),
  )?.[1];
  return amount ? Number(amount.replace(',', '')) : null;
}

function readRecord(id: string, record: LookUpRecord): Listing | Skip {
  const {hosP_CNT_TYPE: kindName = '', nonE_OBS: access} = record;
  const kind = KIND_BY_NAME.get(kindName);
  if (!kind) {
    return otherKind(kindName);
  }
  const listing = readListing(id, kind, {
    name: record.hosP_NAME,
    address: record.hosP_ADDR,
    phone: record.hosptel,
    specialties: record.funC_TYPE,
    services: record.srV_LIST,
    hasEmergencyRoom:
      Boolean(record.firsT_AID_LEVEL) ||
      record.srV_LIST?.includes(EMERGENCY_SERVICE),
    category: record.hosP_TYPE_NAME,
  });
  if (listing instanceof Skip) {
    return listing;
  }
  const {regisT_FEE_NAME: price, regisT_URL_NAME: link} = record.fee ?? {};
  return Object.assign(
    listing,
    readPoint(record.latitude ?? '', record.longitude ?? ''),
    access !== undefined && {stepFree: access.includes('無障礙通路')},
    price !== undefined && {registrationFee: feeIn(price)},
    link !== undefined && {website: websiteIn(link)},
  );
}

const NOT_JSON = new Skip('not valid JSON');

function parseLine(line: string): LookUpRecord | Skip {
  try {
    const {data, error} = lookUpRecord.safeParse(JSON.parse(line));
    const field = error?.issues[0]?.path.join('.');
    return (
      data ?? new Skip(field ? `${field} has the wrong type` : 'not a record')
    );
  } catch {
    return NOT_JSON;
  }
}

async function* parseLines(
  lines: AsyncIterable<string>,
): AsyncIterable<RawRow<LookUpRecord>> {
  let number = 0;
  let fields;
  for await (const line of lines) {
    number++;
    if (line.trim()) {
      fields = parseLine(line.trim());
      const code = fields instanceof Skip ? undefined : fields.hosP_ID;
      yield {at: `line ${number}`, code, fields};
    }
  }
  if (fields === NOT_JSON) {
    throw new PlainError(`its last line is not valid JSON. ${CUT_OFF}`);
  }
}

/** The look-up service's records, one JSON object a line. */
export async function readRecords(
  file: string,
  lines: AsyncIterable<string>,
): Promise<Source> {
  return {
    format: 'records',
    ...(await collectRows(file, parseLines(lines), readRecord)),
  };
}
