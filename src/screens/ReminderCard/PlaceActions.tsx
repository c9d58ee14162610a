import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {canCall} from '../../../domain/phone/canCall';
import {Button, ButtonRow} from '../../components/Button';
import {usePlaceWords} from '../../language/usePlaceWords';
import {useOpenFacility} from '../../network/facilities/useOpenFacility';
import {spokenDigits, useCall} from '../../shared/hooks/useCall';

export function PlaceActions({facility}: {facility: FacilitySummary}) {
  const {t} = useTranslation();
  const {spokenName} = usePlaceWords();
  const {callPlace} = useCall();
  const openFacility = useOpenFacility();
  return (
    <ButtonRow>
      {canCall(facility) && (
        <Button
          kind="tinted"
          icon={Phone}
          label={t('facility.call')}
          aria-label={t('facility.callLabel', {
            name: spokenName(facility),
            digits: spokenDigits(facility.phone),
          })}
          onPress={() => callPlace(facility)}
        />
      )}
      <Button
        kind="tinted"
        label={t(`reminders.card.view.${facility.type}`)}
        onPress={() => openFacility(facility)}
      />
    </ButtonRow>
  );
}
