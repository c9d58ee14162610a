import {useMemo} from 'react';
import {withQueue} from '../../shared/redux/waterQueue';
import {useMembers} from '../members/useMembers';
import {useWaterQuery, useWaterQueue} from './useWaterQuery';

/** The family and their week of water, with this phone's unsent changes already in it. */
export function useWaterDiary() {
  const members = useMembers();
  const water = useWaterQuery();
  const queue = useWaterQueue();
  // Water can be logged even when the week has never loaded.
  const weekAwaited = !water.data && !water.isFetched;

  const data = useMemo(
    () =>
      members.data && !weekAwaited
        ? {members: members.data, entries: withQueue(water.data ?? [], queue)}
        : undefined,
    [members.data, water.data, weekAwaited, queue],
  );
  return {
    data,
    error: members.error ?? water.error,
    refetch: () => Promise.all([members.refetch(), water.refetch()]),
  };
}
