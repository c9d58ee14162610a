import {useEffect} from 'react';
import {queueLength} from '../../shared/redux/waterQueue';
import {useWaterQuery, useWaterQueue} from './useWaterQuery';

const RETRY_MS = 30_000;

/** Sends the queue whenever it grows, and keeps trying while anything waits. */
export function useWaterSync() {
  const queue = useWaterQueue();
  const {refetch} = useWaterQuery(queueLength(queue) > 0 && RETRY_MS);
  useEffect(() => {
    if (queueLength(queue) > 0) {
      void refetch({cancelRefetch: false});
    }
  }, [queue, refetch]);
}
