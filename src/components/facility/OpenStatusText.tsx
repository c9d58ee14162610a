import type {FacilitySummary} from '../../../domain/contract/facility';
import {useOpenStatus} from '../../language/useOpenStatus';
import {AppText} from '../AppText';

export function OpenStatusText({facility}: {facility: FacilitySummary}) {
  const {text, color} = useOpenStatus(facility);
  return (
    <AppText variant="note" color={color}>
      {text}
    </AppText>
  );
}
