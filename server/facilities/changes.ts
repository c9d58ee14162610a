import type {Facility} from '../../domain/contract/facility';
import {REGION_CODES, type RegionCode} from '../../domain/regions';
import type {Queryable} from '../database/pool';

/** How far a process has read. */
export interface Checkpoint {
  snapshot: string;
  liveRegions: RegionCode[];
}

export interface Changes {
  checkpoint: Checkpoint;
  changed: Facility[];
  removedIds: string[];
}

/** Keeps each query well inside the pool's time limit, however large the directory. */
const BATCH_SIZE = 2000;

const FACILITIES = `
  SELECT id, type, name, display_name AS "displayName", name_en AS "nameEn", specialties,
    region_code AS "regionCode", district, street, address,
    phone, phone_extension AS "phoneExtension", lat, lng, hours,
    usual_week AS "usualWeek", usual_week_note AS "usualWeekNote",
    usual_week_date AS "usualWeekDate", listed, verified,
    booking_enabled AS "bookingEnabled", closed, hospital_level AS "hospitalLevel",
    has_emergency_room AS "hasEmergencyRoom", psychiatric, step_free AS "stepFree",
    registration_fee AS "registrationFee", website, source,
    source_date AS "sourceDate", updated_at AS "updatedAt"
  FROM facilities WHERE id = ANY($1)`;

const CHECKPOINT = `
  SELECT pg_current_snapshot()::text AS snapshot,
         ARRAY(SELECT code FROM regions WHERE live) AS "liveRegions"`;

// The upper bound passes over transaction ids that a dump brought from another cluster.
const CHANGED_IDS = `
  SELECT id FROM facility_changes
  WHERE changed_in >= pg_snapshot_xmin($1) AND changed_in < pg_snapshot_xmax($2)
    AND NOT pg_visible_in_snapshot(changed_in, $1)
  UNION
  SELECT id FROM facilities WHERE listed AND region_code = ANY($3)`;

const REPEATED_FIELDS = [
  'type',
  'specialties',
  'regionCode',
  'district',
  'street',
  'hours',
  'usualWeekDate',
  'source',
  'sourceDate',
  'updatedAt',
] as const;

/** Keeps one copy of each value that many places have, which saves a third of their memory. */
function shareRepeats(
  facility: Record<keyof Facility, unknown>,
  copies: Map<unknown, unknown>,
) {
  for (const field of REPEATED_FIELDS) {
    const value = facility[field];
    const key = Array.isArray(value) ? `\0${JSON.stringify(value)}` : value;
    if (!copies.has(key)) {
      copies.set(key, value);
    }
    facility[field] = copies.get(key);
  }
}

// The view online_facilities says the same, but as of now. Only the checkpoint's regions are
// compared at the next read, so a region switched on and off in between would stay online.
function toFacility(row: Facility, {liveRegions}: Checkpoint): Facility {
  const listed =
    row.listed && !row.closed && liveRegions.includes(row.regionCode);
  return {
    ...row,
    listed,
    bookingEnabled: listed && row.bookingEnabled,
  };
}

const regionsSwitched = (before: Checkpoint, after: Checkpoint) =>
  REGION_CODES.filter(
    code =>
      before.liveRegions.includes(code) !== after.liveRegions.includes(code),
  );

/** What has changed since a checkpoint; without one, every facility. With no commit since, the same checkpoint comes back. */
export async function loadChanges(
  db: Queryable,
  since?: Checkpoint,
): Promise<Changes> {
  // Taken first: a commit that lands meanwhile may be read twice, but is never missed.
  const checkpoint = (await db.query<Checkpoint>(CHECKPOINT)).rows[0]!;
  if (checkpoint.snapshot === since?.snapshot) {
    return {checkpoint: since, changed: [], removedIds: []};
  }
  const touched = await db.query<{id: string}>(
    since ? CHANGED_IDS : 'SELECT id FROM facilities ORDER BY id',
    since && [
      since.snapshot,
      checkpoint.snapshot,
      regionsSwitched(since, checkpoint),
    ],
  );
  const ids = touched.rows.map(({id}) => id);

  const changed: Facility[] = [];
  const copies = new Map<unknown, unknown>();
  for (let from = 0; from < ids.length; from += BATCH_SIZE) {
    const {rows} = await db.query<Facility>(FACILITIES, [
      ids.slice(from, from + BATCH_SIZE),
    ]);
    for (const row of rows) {
      const facility = toFacility(row, checkpoint);
      shareRepeats(facility, copies);
      changed.push(facility);
    }
  }
  const present = new Set(changed.map(({id}) => id));
  return {checkpoint, changed, removedIds: ids.filter(id => !present.has(id))};
}
