import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useToast} from '../messages/toasts';
import {useDeviceDispatch} from '../redux/hooks';
import {regionPicked} from '../redux/preferences';
import {useServices} from '../services';
import {useWhereabouts} from './useWhereabouts';

/** Asks for the position and switches to its region, or says why it cannot. Gives the region, or null. */
export function useRegionByPosition() {
  const {t} = useTranslation();
  const {device} = useServices();
  const {locate} = useWhereabouts();
  const dispatch = useDeviceDispatch();
  const toast = useToast();

  return useMutation({
    async mutationFn() {
      const {permission, position, region} = await locate();
      if (region) {
        dispatch(regionPicked(region));
      } else if (permission === 'granted') {
        toast({text: t(position ? 'region.abroad' : 'region.noFix')});
      } else {
        toast({
          text: t('region.denied'),
          action: {
            label: t('common.openSettings'),
            onPress: device.openSettings,
          },
        });
      }
      return region;
    },
  });
}
