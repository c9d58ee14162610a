import {useDispatch, useSelector, useStore} from 'react-redux';
import type {DeviceState, DeviceStore} from './store';

export const useDeviceState = useSelector.withTypes<DeviceState>();
export const useDeviceDispatch =
  useDispatch.withTypes<DeviceStore['dispatch']>();
export const useDeviceStore = useStore.withTypes<DeviceStore>();

export const useRegion = () =>
  useDeviceState(state => state.preferences.region);
