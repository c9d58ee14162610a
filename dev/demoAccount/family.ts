import {setHours, startOfDay, subDays} from 'date-fns';
import {HOUR_MS, taiwanInstant, taiwanTime} from '../../domain/taiwanTime';
import type {Queryable} from '../../server/database/pool';
import {createRandom} from '../random';
import {demoId} from './demoId';

/** Member ids. */
export type Family = Record<'self' | 'mother' | 'daughter', string>;

export async function addFamily(
  db: Queryable,
  userId: string,
): Promise<Family> {
  const [mother, daughter] = [
    demoId(userId, 'mother'),
    demoId(userId, 'daughter'),
  ];
  await db.query(
    `INSERT INTO members (id, owner_id, name, weight_kg, goal_ml)
     VALUES ($2, $1, '媽媽', 58, NULL), ($3, $1, '女兒', NULL, 1200)
     ON CONFLICT DO NOTHING`,
    [userId, mother, daughter],
  );
  const {rows} = await db.query<{id: string}>(
    'SELECT id FROM members WHERE owner_id = $1 AND is_self',
    [userId],
  );
  return {self: rows[0]!.id, mother, daughter};
}

/** Three times that count as today both on this computer's calendar and on Taiwan's. */
function earlierToday(now: Date): Date[] {
  const midnight = Math.max(
    +startOfDay(now),
    +taiwanInstant(taiwanTime(now).date),
  );
  const gap = Math.min(2 * HOUR_MS, (+now - midnight) / 3);
  return [2.3, 1.2, 0.2].map(gaps => new Date(+now - gaps * gap));
}

function weekOfWater(memberId: string, glasses: number[], now: Date) {
  return [0, 1, 2, 3, 4, 5, 6].flatMap(daysAgo => {
    const day = startOfDay(subDays(now, daysAgo));
    const random = createRandom(`${memberId} ${+day}`);
    const times =
      daysAgo === 0
        ? earlierToday(now)
        : [7, 9, 11, 13, 15, 18, 20]
            .slice(0, random.int(5, 7))
            .map(hour => setHours(day, hour));
    return times.map((time, glass) => ({
      id: demoId(memberId, +day, glass),
      member_id: memberId,
      ml: random.pick(glasses),
      logged_at: time,
    }));
  });
}

export async function addWater(db: Queryable, family: Family, now: Date) {
  const entries = [
    ...weekOfWater(family.self, [150, 250, 250, 500, 500], now),
    ...weekOfWater(family.mother, [150, 250, 250, 500], now),
    ...weekOfWater(family.daughter, [150, 150, 250], now),
  ];
  await db.query(
    `INSERT INTO water_entries (id, member_id, ml, logged_at)
     SELECT id, member_id, ml, logged_at FROM json_populate_recordset(NULL::water_entries, $1)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(entries)],
  );
}
