import type {Facility, OpeningPeriod} from '../../domain/contract/facility';
import {distanceKm, type Position} from '../../domain/distance';
import {usuallyOpens} from '../../domain/hours';
import {REGIONS, type RegionCode} from '../../domain/regions';
import {SESSIONS} from '../../domain/taiwanTime';
import type {Queryable} from '../../server/database/pool';
import {
  insertFacilities,
  SAMPLE_SOURCE,
  SIMULATOR_SOURCE,
  sourcesIn,
} from '../madeUpFacility';
import {createRandom, type Random} from '../random';
import {allNightClinics, LIVE_REGIONS} from './allNightClinics';
import {publishNews} from './news';

const NEAR_THE_CENTRE = 12;
const ONE_IN_ELSEWHERE = 80;

type Candidate = Pick<Facility, 'id' | 'source'> &
  Position & {usualWeek: number};

function clockHours(usualWeek: number, random: Random): OpeningPeriod[] {
  const times = {
    morning: {open: random.pick(['08:00', '08:30', '09:00']), close: '12:00'},
    afternoon: {open: random.pick(['14:00', '14:30', '15:00']), close: '17:30'},
    evening: {open: '18:30', close: random.pick(['21:00', '21:30', '22:00'])},
  };
  return [0, 1, 2, 3, 4, 5, 6].flatMap(day =>
    SESSIONS.filter(session => usuallyOpens(usualWeek, day, session)).map(
      session => ({day, ...times[session]}),
    ),
  );
}

/** Two in three of those nearest the centre, and a scattering across the city. */
async function chooseClinics(db: Queryable, region: RegionCode) {
  const {rows} = await db.query<Candidate>(
    `SELECT id, source, lat, lng, usual_week AS "usualWeek" FROM facilities
     WHERE region_code = $1 AND type = 'clinic' AND NOT closed AND NOT listed
       AND lat IS NOT NULL AND usual_week > 0
     ORDER BY id`,
    [region],
  );
  const centre = REGIONS[region];
  return rows
    .sort((a, b) => distanceKm(centre, a) - distanceKm(centre, b))
    .filter((_, rank) =>
      rank < NEAR_THE_CENTRE ? rank % 3 < 2 : rank % ONE_IN_ELSEWHERE === 0,
    );
}

function listingOf({id, source, usualWeek}: Candidate) {
  const random = createRandom(`listing ${id}`);
  return {
    id,
    verified: random.chance(0.7),
    booking_enabled: random.chance(0.8),
    // A real place's hours are never changed.
    hours: source === SAMPLE_SOURCE ? clockHours(usualWeek, random) : null,
  };
}

/** Brings the live cities online, once for a database. */
export async function listClinics(db: Queryable, now: number) {
  if ((await sourcesIn(db)).has(SIMULATOR_SOURCE)) {
    return;
  }
  const chosen: Candidate[] = [];
  for (const region of LIVE_REGIONS) {
    chosen.push(...(await chooseClinics(db, region)));
  }
  await db.query(
    `UPDATE facilities SET listed = true, verified = given.verified,
       booking_enabled = given.booking_enabled, hours = coalesce(given.hours, facilities.hours)
     FROM json_populate_recordset(NULL::facilities, $1) AS given
     WHERE facilities.id = given.id`,
    [JSON.stringify(chosen.map(listingOf))],
  );
  const madeUp = allNightClinics();
  await insertFacilities(db, madeUp);
  await publishNews(
    db,
    [...chosen, ...madeUp].map(({id}) => id),
    now,
  );
  await db.query('UPDATE regions SET live = true WHERE code = ANY ($1)', [
    LIVE_REGIONS,
  ]);
}
