import {useTranslation} from 'react-i18next';
import {FILTER_SPECIALTIES} from '../../../domain/vocabulary/specialties';
import {usePlaceWords} from '../../language/usePlaceWords';
import {ChoiceChip} from '../ChoiceChip';

interface Props {
  value: string | undefined;
  onChange(specialty: string | undefined): void;
}

export function SpecialtyChip(props: Props) {
  const {t} = useTranslation();
  return (
    <ChoiceChip
      title={t('search.filter.specialty')}
      anyLabel={t('search.filter.anySpecialty')}
      values={FILTER_SPECIALTIES}
      labelOf={usePlaceWords().specialty}
      {...props}
    />
  );
}
