import {useTranslation} from 'react-i18next';
import {
  facilitySummary,
  type FacilitySummary,
} from '../../../domain/contract/facility';
import {dialLink, formatPhone} from '../../../domain/phone/formatPhone';
import {useToast} from '../messages/toasts';
import {useDeviceDispatch} from '../redux/hooks';
import {placeCalled} from '../redux/recents';
import {useServices} from '../services';

/** Spaced out, so that a screen reader says digits and not "twenty-five million". */
export const spokenDigits = (phone: string) =>
  formatPhone(phone).replace(/\D/g, '').split('').join(' ');

/** Opens the dialler, on a bare number such as 119 or on a place, which joins the recent calls. */
export function useCall() {
  const {t} = useTranslation();
  const {device} = useServices();
  const dispatch = useDeviceDispatch();
  const toast = useToast();

  const dial = (phone: string, extension?: string | null) => {
    device
      .openLink(dialLink(phone, extension))
      .catch(() =>
        toast({text: t('facility.cannotDial', {number: formatPhone(phone)})}),
      );
  };

  const callPlace = (place: FacilitySummary) => {
    if (place.phone) {
      dial(place.phone, place.phoneExtension);
      // Parsing drops a search hit's distance, which tells where the person was.
      dispatch(
        placeCalled({
          facility: facilitySummary.parse(place),
          calledAt: new Date().toISOString(),
        }),
      );
    }
  };

  return {dial, callPlace};
}
