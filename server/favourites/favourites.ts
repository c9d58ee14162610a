import type {Favourite} from '../../domain/contract/favourite';
import {
  checkPins,
  checkRoomForFavourite,
  mergePins,
} from '../../domain/favourites';
import {notFound} from '../../domain/refusals';
import {inAccount} from '../account/inAccount';
import type {ServerContext} from '../context';
import type {Database} from '../database/pool';
import {isoInstant, rowStatement, statement} from '../database/statement';

type Key = [userId: string, facilityId: string];

// Pins are numbered afresh, since removing one leaves a gap.
export const selectFavourites = statement<
  [userId: string],
  Omit<Favourite, 'facility' | 'queue'>
>(
  'select-favourites',
  `SELECT user_id AS "userId", facility_id AS "facilityId", pin_order IS NOT NULL AS pinned,
     CASE WHEN pin_order IS NOT NULL THEN row_number() OVER listing - 1 END::integer AS "pinOrder",
     ${isoInstant('added_at')} AS "addedAt"
   FROM favourites WHERE user_id = $1
   WINDOW listing AS (ORDER BY pin_order, added_at DESC, added_order DESC)
   ORDER BY pin_order, added_at DESC, added_order DESC`,
);

const selectFacts = rowStatement<
  Key,
  {facilityExists: boolean; isFavourite: boolean | null; count: number}
>(
  'select-favourite-facts',
  `SELECT EXISTS (SELECT FROM facilities WHERE id = $2) AS "facilityExists",
     bool_or(facility_id = $2) AS "isFavourite", count(*)::integer
   FROM favourites WHERE user_id = $1`,
);

const insertFavourite = statement<[...Key, addedAt: Date]>(
  'insert-favourite',
  'INSERT INTO favourites (user_id, facility_id, added_at) VALUES ($1, $2, $3)',
);

export const removeFavourite = statement<Key>(
  'delete-favourite',
  'DELETE FROM favourites WHERE user_id = $1 AND facility_id = $2',
);

const selectPins = rowStatement<
  [userId: string, wanted: string[]],
  {pins: string[]; favouriteIds: string[]}
>(
  'select-pins',
  `SELECT
     ARRAY(SELECT facility_id FROM favourites
           WHERE user_id = $1 AND pin_order IS NOT NULL ORDER BY pin_order) AS pins,
     ARRAY(SELECT facility_id FROM favourites
           WHERE user_id = $1 AND facility_id = ANY ($2)) AS "favouriteIds"`,
);

const updatePins = statement<[userId: string, pins: string[]]>(
  'update-pins',
  `UPDATE favourites SET pin_order = array_position($2::text[], facility_id)
   WHERE user_id = $1 AND pin_order IS DISTINCT FROM array_position($2, facility_id)`,
);

export const addFavourite = (
  {db, now}: ServerContext,
  userId: string,
  facilityId: string,
) =>
  inAccount(db, userId, async client => {
    const facts = await selectFacts(client, userId, facilityId);
    if (!facts.facilityExists) {
      throw notFound('facility');
    }
    if (!facts.isFavourite) {
      checkRoomForFavourite(facts.count);
      await insertFavourite(client, userId, facilityId, now());
    }
  });

export const setPins = (
  db: Database,
  userId: string,
  wanted: string[],
  known?: string[],
) =>
  inAccount(db, userId, async client => {
    const {pins, favouriteIds} = await selectPins(client, userId, wanted);
    const merged = mergePins(pins, wanted, known);
    checkPins(merged, [...pins, ...favouriteIds]);
    await updatePins(client, userId, merged);
  });
