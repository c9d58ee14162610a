import {useTranslation} from 'react-i18next';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {usePlaceWords} from '../../language/usePlaceWords';

/** Absent when the line under the name has already said them all. */
export function SpecialtiesCard({facility}: {facility: FacilitySummary}) {
  const {t} = useTranslation();
  const words = usePlaceWords();
  const all = facility.specialties
    .map(words.specialty)
    .join(t('common.listSeparator'));
  return all === '' || all === words.kind(facility) ? null : (
    <Card>
      <AppText role="heading" variant="strong">
        {t('clinic.specialties')}
      </AppText>
      <AppText variant="note">{all}</AppText>
    </Card>
  );
}
