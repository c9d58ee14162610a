import uuid from 'react-native-uuid';
import {useDeviceDispatch} from '../../shared/redux/hooks';
import {waterLogged, waterUndone} from '../../shared/redux/waterQueue';
import {useServices} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';

/** Writes to the device's queue, which useWaterSync sends. */
export function useLogWater() {
  const {device} = useServices();
  const userId = useSession().userId ?? '';
  const dispatch = useDeviceDispatch();
  return {
    /** Returns the entry's id. */
    log(memberId: string, ml: number) {
      const entry = {
        id: uuid.v4(),
        memberId,
        ml,
        loggedAt: new Date().toISOString(),
      };
      dispatch(waterLogged({userId, entry}));
      device.tap();
      return entry.id;
    },
    undo: (id: string) => dispatch(waterUndone({userId, id})),
  };
}
