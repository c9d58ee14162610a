import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {canCall} from '../../../domain/phone/canCall';
import {Button} from '../../components/Button';
import {Body} from '../../components/Screen';
import {FailureNotice} from '../../components/states/Failure';
import {useFacilityOnDevice} from '../../network/facilities/useFacilityPage';
import {useCall} from '../../shared/hooks/useCall';

interface Props {
  facilityId: string;
  error: unknown;
  onRetry(): unknown;
}

/** A call needs no server, so it is offered when the device knows the number. */
export function BookingFailure({facilityId, ...failed}: Props) {
  const {t} = useTranslation();
  const {callPlace} = useCall();
  const facility = useFacilityOnDevice(facilityId).data;
  return (
    <Body centred>
      <FailureNotice {...failed}>
        {facility && canCall(facility) && (
          <Button
            icon={Phone}
            label={t('booking.byPhone')}
            onPress={() => callPlace(facility)}
          />
        )}
      </FailureNotice>
    </Body>
  );
}
