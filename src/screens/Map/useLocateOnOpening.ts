import {useEffect, useEffectEvent} from 'react';
import {DEFAULT_REGION} from '../../../domain/regions';
import {useWhereabouts} from '../../shared/hooks/useWhereabouts';
import {useDeviceStore} from '../../shared/redux/hooks';
import {regionPicked} from '../../shared/redux/preferences';

/** Asks for the position. Someone who allows it here, and has chosen no region, is taken to the one they stand in. */
export function useLocateOnOpening() {
  const store = useDeviceStore();
  const {whereabouts, locate} = useWhereabouts();

  const onOpening = useEffectEvent(async () => {
    const neverAsked = whereabouts?.permission === 'askable';
    const {region} = await locate();
    const {preferences} = store.getState();
    const chosen =
      preferences.region !== DEFAULT_REGION || preferences.regionUnsent;
    if (region && neverAsked && !chosen) {
      store.dispatch(regionPicked(region));
    }
  });
  useEffect(() => {
    void onOpening();
  }, []);
}
