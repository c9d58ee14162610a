import {waterDay} from '../../../domain/water/progress';
import {useNow} from '../../shared/hooks/useNow';
import {useWaterDiary} from './useWaterDiary';

/** The owner's total since local midnight. */
export function useWaterToday() {
  const {data, ...query} = useWaterDiary();
  const now = useNow();
  const self = data?.members.find(({isSelf}) => isSelf);
  return {
    ...query,
    data: data &&
      self && {self, totalMl: waterDay(data.entries, self.id, now).totalMl},
  };
}
