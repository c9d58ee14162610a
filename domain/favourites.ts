import {ApiError} from './contract/errors';
import {MAX_FAVOURITES, MAX_PINS, type Favourite} from './contract/favourite';
import {checkRoom} from './refusals';

// Each operation takes a list in the API's order, returns a new one, and refuses as the server does.

export type FavouritePlace = Pick<
  Favourite,
  'facilityId' | 'pinned' | 'pinOrder' | 'addedAt'
>;

export const pinnedIds = (favourites: FavouritePlace[]) =>
  favourites.filter(({pinned}) => pinned).map(({facilityId}) => facilityId);

/** The given pins first, numbered from 0, then the newest. */
function arrange<Item extends FavouritePlace>(
  favourites: Item[],
  pins: string[],
): Item[] {
  return favourites
    .map(favourite => {
      const index = pins.indexOf(favourite.facilityId);
      const pinned = index >= 0;
      return {...favourite, pinned, pinOrder: pinned ? index : null};
    })
    .sort(
      (a, b) =>
        (a.pinOrder ?? MAX_PINS) - (b.pinOrder ?? MAX_PINS) ||
        Date.parse(b.addedAt) - Date.parse(a.addedAt),
    );
}

export const checkRoomForFavourite = (count: number) =>
  checkRoom(count, MAX_FAVOURITES, 'favourites');

export function checkPins(pins: string[], favouriteIds: string[]): void {
  if (pins.length > MAX_PINS) {
    throw new ApiError('pin_limit', 'Unpin one first');
  }
  if (!pins.every(id => favouriteIds.includes(id))) {
    throw new ApiError('not_a_favourite', 'Only a favourite can be pinned');
  }
}

/** One phone's change from `known` to `wanted`, keeping what another pinned or unpinned meanwhile. */
export function mergePins(
  current: string[],
  wanted: string[],
  known = current,
): string[] {
  return [
    ...wanted.filter(id => current.includes(id) || !known.includes(id)),
    ...current.filter(id => !known.includes(id) && !wanted.includes(id)),
  ];
}

export function addFavourite<Item extends FavouritePlace>(
  favourites: Item[],
  added: Item,
): Item[] {
  if (favourites.some(({facilityId}) => facilityId === added.facilityId)) {
    return favourites;
  }
  checkRoomForFavourite(favourites.length);
  return arrange([added, ...favourites], pinnedIds(favourites));
}

export function removeFavourite<Item extends FavouritePlace>(
  favourites: Item[],
  removedId: string,
): Item[] {
  const rest = favourites.filter(({facilityId}) => facilityId !== removedId);
  return arrange(rest, pinnedIds(rest));
}

export function setPins<Item extends FavouritePlace>(
  favourites: Item[],
  pins: string[],
): Item[] {
  checkPins(
    pins,
    favourites.map(({facilityId}) => facilityId),
  );
  return arrange(favourites, pins);
}
