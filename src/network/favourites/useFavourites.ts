import {QUEUE_POLL_MS} from '../../../domain/queue';
import {usePersonalList} from '../usePersonalList';

/** Every favourite with its queue: pinned ones first, in pin order. */
export const useFavourites = ({followQueues = false} = {}) =>
  usePersonalList('favourites', {
    refetchInterval: ({state}) =>
      followQueues && state.data?.some(({pinned, queue}) => pinned && queue)
        ? QUEUE_POLL_MS
        : false,
  });
