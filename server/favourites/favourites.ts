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
type FavouriteRow = Omit<Favourite, 'facility'>;

// One row of lists, as the driver takes longer over hundreds of rows than PostgreSQL does.
const selectFavourites = rowStatement<
  [userId: string],
  {ids: string | null; times: string | null; pins: number}
>(
  'select-favourites',
  `SELECT string_agg(facility_id, ' ') AS ids, string_agg(${isoInstant('added_at')}, ' ') AS times,
     count(pin_order)::integer AS pins
   FROM (SELECT facility_id, added_at, pin_order FROM favourites WHERE user_id = $1
         ORDER BY pin_order, added_at DESC, added_order DESC) in_order`,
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

const selectPinnedOrWanted = statement<
  [userId: string, wanted: string[]],
  {id: string; pinned: boolean}
>(
  'select-pinned-or-wanted',
  `SELECT facility_id AS id, pin_order IS NOT NULL AS pinned FROM favourites
   WHERE user_id = $1 AND (pin_order IS NOT NULL OR facility_id = ANY ($2))
   ORDER BY pin_order`,
);

const updatePins = statement<[userId: string, pins: string[]]>(
  'update-pins',
  `UPDATE favourites SET pin_order = array_position($2::text[], facility_id)
   WHERE user_id = $1 AND pin_order IS DISTINCT FROM array_position($2, facility_id)`,
);

/** Pins come first and are numbered afresh, since removing one leaves a gap. */
export async function listFavourites(db: Database, userId: string) {
  const {ids, times, pins} = await selectFavourites(db, userId);
  const addedAt = times?.split(' ') ?? [];
  return (ids?.split(' ') ?? []).map((facilityId, index): FavouriteRow => ({
    userId,
    facilityId,
    pinned: index < pins,
    pinOrder: index < pins ? index : null,
    addedAt: addedAt[index]!,
    queue: null,
  }));
}

/** Far quicker than JSON.stringify. A favourite holds nobody's text, so nothing needs escaping. */
export const favouriteFields = (row: FavouriteRow) =>
  `"userId":"${row.userId}","facilityId":"${row.facilityId}","pinned":${row.pinned},` +
  `"pinOrder":${row.pinOrder},"addedAt":"${row.addedAt}","queue":${row.queue && JSON.stringify(row.queue)}`;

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
    const favourites = await selectPinnedOrWanted(client, userId, wanted);
    const pins = favourites.filter(({pinned}) => pinned).map(({id}) => id);
    const merged = mergePins(pins, wanted, known);
    checkPins(
      merged,
      favourites.map(({id}) => id),
    );
    await updatePins(client, userId, merged);
  });
