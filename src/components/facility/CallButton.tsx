import Phone from 'lucide-react-native/icons/phone';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {canCall} from '../../../domain/phone/canCall';
import {usePlaceWords} from '../../language/usePlaceWords';
import {spokenDigits, useCall} from '../../shared/hooks/useCall';
import {IconButton} from '../IconButton';

/** Absent without a number, and for a place that has closed down, whose number may be a stranger's by now. */
export const CallButton = memo(function ButtonToCall({
  facility,
}: {
  facility: FacilitySummary;
}) {
  const {t} = useTranslation();
  const {spokenName} = usePlaceWords();
  const {callPlace} = useCall();
  if (!canCall(facility)) {
    return null;
  }
  return (
    <IconButton
      icon={Phone}
      color="brand"
      ground="tint"
      label={t('facility.callLabel', {
        name: spokenName(facility),
        digits: spokenDigits(facility.phone),
      })}
      onPress={() => callPlace(facility)}
    />
  );
});
