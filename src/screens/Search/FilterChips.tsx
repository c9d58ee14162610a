import {Fragment, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FACILITY_TYPES} from '../../../domain/contract/facility';
import type {SearchFilters} from '../../../domain/contract/search';
import {REGION_CODES} from '../../../domain/regions';
import {Chip, ChipStrip} from '../../components/Chip';
import {ChoiceChip} from '../../components/ChoiceChip';
import {SpecialtyChip} from '../../components/facility/SpecialtyChip';
import {usePlaceWords} from '../../language/usePlaceWords';

export type Choices = Omit<SearchFilters, 'q'>;

const ORDER = [
  'openNow',
  'specialty',
  'region',
  'type',
  'booking',
  'verified',
  'emergency',
] as const;

interface Props {
  choices: Choices;
  onChange(change: Choices): void;
}

export function FilterChips({choices, onChange}: Props) {
  const {t} = useTranslation();
  const words = usePlaceWords();
  // A filter that a link or a suggestion set goes first, or it would be on and out of sight.
  const [order] = useState(() => [
    ...new Set([...ORDER.filter(name => choices[name]), ...ORDER]),
  ]);

  const toggle = (name: 'openNow' | 'booking' | 'verified' | 'emergency') => (
    <Chip
      role="checkbox"
      label={t(`search.filter.${name}`)}
      selected={choices[name]}
      onPress={() => onChange({[name]: !choices[name] || undefined})}
    />
  );

  const chips: Record<keyof Choices, ReactNode> = {
    openNow: toggle('openNow'),
    booking: toggle('booking'),
    verified: toggle('verified'),
    emergency: toggle('emergency'),
    region: (
      <ChoiceChip
        title={t('search.filter.region')}
        anyLabel={t('search.filter.anyRegion')}
        idleLabel={t('search.filter.anyRegion')}
        values={REGION_CODES}
        labelOf={words.region}
        value={choices.region}
        onChange={region => onChange({region})}
      />
    ),
    type: (
      <ChoiceChip
        title={t('search.filter.type')}
        anyLabel={t('search.filter.anyType')}
        values={FACILITY_TYPES}
        labelOf={type => t(`facility.type.${type}`)}
        value={choices.type}
        onChange={type => onChange({type})}
      />
    ),
    specialty: (
      <SpecialtyChip
        value={choices.specialty}
        onChange={specialty => onChange({specialty})}
      />
    ),
  };

  return (
    <View style={styles.strip}>
      <ChipStrip>
        {order.map(name => (
          <Fragment key={name}>{chips[name]}</Fragment>
        ))}
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({strip: {paddingBottom: 6}});
