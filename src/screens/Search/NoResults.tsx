import {useTranslation} from 'react-i18next';
import type {SearchFilters} from '../../../domain/contract/search';
import {NothingFound} from '../../components/facility/NothingFound';
import type {Choices} from './FilterChips';

interface Props {
  filters: SearchFilters;
  onChoose(choices: Choices): void;
}

export function NoResults({filters: {q = '', ...choices}, onChoose}: Props) {
  const {t} = useTranslation();
  return (
    <NothingFound
      title={t('search.none')}
      hint={t('search.noneHint')}
      text={q}
      filters={choices}
      onClearFilters={() => onChoose({})}
    />
  );
}
