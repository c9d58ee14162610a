import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {ROUTES} from '../../routes/names';

export const facilitySummaryKey = (id: string) => ['facilitySummary', id];

/** Opens a place's page, leaving it what is already known, so that it paints at once and offline. */
export function useOpenFacility() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (facility: FacilitySummary) => {
    queryClient.setQueryData(facilitySummaryKey(facility.id), facility);
    navigation.navigate(ROUTES.Clinic, {id: facility.id});
  };
}
