import {useTranslation} from 'react-i18next';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {useToast} from '../../shared/messages/toasts';
import {useFavouriteChanges} from './useFavouriteChanges';

/** Adds a favourite, and offers to feature it on Home. */
export function useStar() {
  const {t} = useTranslation();
  const toast = useToast();
  const {add, pin} = useFavouriteChanges();
  return (facility: FacilitySummary) => {
    toast({
      text: t('favourites.added'),
      action: {
        label: t('favourites.pinToHome'),
        onPress: () => pin(facility.id),
      },
    });
    add(facility);
  };
}
