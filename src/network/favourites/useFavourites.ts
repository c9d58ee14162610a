import {usePersonalList} from '../usePersonalList';

/** Every favourite with its queue: pinned ones first, in pin order. */
export const useFavourites = () => usePersonalList('favourites');
