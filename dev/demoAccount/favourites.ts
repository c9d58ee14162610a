import {MAX_PINS} from '../../domain/contract/favourite';
import type {FacilityType} from '../../domain/contract/facility';
import {REGIONS} from '../../domain/regions';
import type {Queryable} from '../../server/database/pool';

const PINS = 3;

export type Places = Awaited<ReturnType<typeof findPlaces>>;

/** Where the family goes: the nearest of each kind to Tainan's centre, listed ones first. */
export async function findPlaces(db: Queryable) {
  async function nearest(type: FacilityType, ...specialties: string[]) {
    const {rows} = await db.query<{id: string}>(
      `SELECT id FROM facilities
       WHERE region_code = 'TNN' AND NOT closed AND type = $1 AND specialties @> $2
       ORDER BY booking_enabled DESC, point(lng, lat) <-> point($3, $4), id LIMIT 1`,
      [type, specialties, REGIONS.TNN.lng, REGIONS.TNN.lat],
    );
    return rows[0]?.id;
  }
  return {
    familyDoctor: await nearest('clinic', '家醫科'),
    paediatrician: await nearest('clinic', '兒科'),
    pharmacy: await nearest('pharmacy'),
    dentist: await nearest('clinic', '牙科'),
    chineseMedicine: await nearest('clinic', '中醫一般科'),
    hospital: await nearest('hospital', '內科'),
  };
}

export async function addFavourites(
  db: Queryable,
  userId: string,
  places: Places,
) {
  const ids = Object.values(places).filter(id => id !== undefined);
  for (const [index, id] of ids.entries()) {
    await db.query(
      `INSERT INTO favourites (user_id, facility_id, pin_order)
       SELECT $1, $2, CASE WHEN $3 AND count(pin_order) < $4 THEN coalesce(max(pin_order), 0) + 1 END
       FROM favourites WHERE user_id = $1
       ON CONFLICT DO NOTHING`,
      [userId, id, index < PINS, MAX_PINS],
    );
  }
}
