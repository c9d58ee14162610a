import {pinsRequest} from '../../../domain/contract/favourite';
import {parseRequest} from '../../../domain/contract/parseRequest';
import {
  addFavourite,
  mergePins,
  pinnedIds,
  removeFavourite,
  setPins,
} from '../../../domain/favourites';

export const favouriteCalls = store => ({
  favourites: account => account.favourites.map(store.withFacility),

  addFavourite(account, id) {
    account.favourites = addFavourite(account.favourites, {
      userId: account.profile.id,
      facilityId: store.facility(id).id,
      addedAt: store.now().toISOString(),
    });
  },

  removeFavourite(account, id) {
    account.favourites = removeFavourite(account.favourites, id);
  },

  setPins(account, facilityIds, knownPins) {
    parseRequest(pinsRequest, {facilityIds, knownPins});
    const current = pinnedIds(account.favourites);
    account.favourites = setPins(
      account.favourites,
      mergePins(current, facilityIds, knownPins),
    );
  },
});
