import {
  openingPeriod,
  type Facility,
  type OpeningPeriod,
} from '../../domain/contract/facility';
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

type FacilityRow = Omit<Facility, 'hours'> & {hours: unknown};
type RemovedRow = {id: string; type: null};

const COLUMNS = `
  id, type, name, display_name AS "displayName", name_en AS "nameEn", specialties,
  region_code AS "regionCode", district, street, address,
  phone, phone_extension AS "phoneExtension", lat, lng, hours,
  usual_week AS "usualWeek", usual_week_note AS "usualWeekNote",
  usual_week_date AS "usualWeekDate", listed, verified,
  booking_enabled AS "bookingEnabled", closed, hospital_level AS "hospitalLevel",
  has_emergency_room AS "hasEmergencyRoom", psychiatric, step_free AS "stepFree",
  registration_fee AS "registrationFee", website, source,
  source_date AS "sourceDate", updated_at AS "updatedAt"`;

const CHECKPOINT = `
  SELECT pg_current_snapshot()::text AS snapshot,
         ARRAY(SELECT code FROM regions WHERE live) AS "liveRegions"`;

// The upper bound passes over transaction ids that a dump brought from another cluster.
const CHANGED_SINCE = `
  SELECT ${COLUMNS}
  FROM (
    SELECT id FROM facility_changes
    WHERE changed_in >= pg_snapshot_xmin($1) AND changed_in < pg_snapshot_xmax($2)
      AND NOT pg_visible_in_snapshot(changed_in, $1)
    UNION
    SELECT id FROM facilities WHERE listed AND region_code = ANY($3)
  ) AS changed
  LEFT JOIN facilities USING (id)`;

const openingHours = openingPeriod.array();

/** Staff can store any JSON. Part of a week would read as closed on the other days, so it is all or none. */
const readHours = (stored: unknown): OpeningPeriod[] =>
  openingHours.safeParse(stored).data ?? [];

function toFacility(row: FacilityRow, {liveRegions}: Checkpoint): Facility {
  const listed =
    row.listed && !row.closed && liveRegions.includes(row.regionCode);
  return {
    ...row,
    hours: readHours(row.hours),
    listed,
    bookingEnabled: listed && row.bookingEnabled,
  };
}

const regionsSwitched = (before: Checkpoint, after: Checkpoint) =>
  REGION_CODES.filter(
    code =>
      before.liveRegions.includes(code) !== after.liveRegions.includes(code),
  );

/** What has changed since a checkpoint; without one, every facility. */
export async function loadChanges(
  db: Queryable,
  since?: Checkpoint,
): Promise<Changes> {
  // Taken first: a commit between the two queries may be read twice, but is never missed.
  const checkpoint = (await db.query<Checkpoint>(CHECKPOINT)).rows[0]!;
  const {rows} = await db.query<FacilityRow | RemovedRow>(
    since ? CHANGED_SINCE : `SELECT ${COLUMNS} FROM facilities`,
    since && [
      since.snapshot,
      checkpoint.snapshot,
      regionsSwitched(since, checkpoint),
    ],
  );
  return {
    checkpoint,
    changed: rows.flatMap(row => (row.type ? toFacility(row, checkpoint) : [])),
    removedIds: rows.filter(row => !row.type).map(row => row.id),
  };
}
