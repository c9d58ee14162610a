import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FACILITY_TYPES} from '../../../domain/contract/facility';
import type {PhoneBookFilters} from '../../../domain/phoneBook/openPhoneBook';
import {Chip, ChipStrip} from '../../components/Chip';
import {ChoiceChip} from '../../components/ChoiceChip';
import {SpecialtyChip} from '../../components/facility/SpecialtyChip';
import {usePlaceWords} from '../../language/usePlaceWords';
import {ROUTES} from '../../routes/names';
import {useRegion} from '../../shared/redux/hooks';
import {useTheme} from '../../styles/theme';

export type Choices = Omit<PhoneBookFilters, 'text'>;

interface Props {
  districts?: string[];
  choices: Choices;
  onChoices(choices: Choices): void;
}

export const BookFilters = memo(function FilterChips({
  districts = [],
  choices,
  onChoices,
}: Props) {
  const {t} = useTranslation();
  const words = usePlaceWords();
  const region = useRegion();
  const {largeType} = useTheme();
  const onChange = (change: Choices) => onChoices({...choices, ...change});
  return (
    <ChipStrip>
      {largeType && <RegionChip />}
      <View
        role="radiogroup"
        aria-label={t('search.filter.type')}
        style={styles.types}>
        {[undefined, ...FACILITY_TYPES].map(type => (
          <Chip
            key={type ?? 'all'}
            role="radio"
            label={t(type ? `facility.type.${type}` : 'common.all')}
            selected={type === choices.type}
            onPress={() => onChange({type})}
          />
        ))}
      </View>
      <ChoiceChip
        title={t('phoneBook.district')}
        anyLabel={t('phoneBook.anyDistrict')}
        values={districts}
        labelOf={name => words.district(region, name)}
        value={choices.district}
        onChange={district => onChange({district})}
      />
      <SpecialtyChip
        value={choices.specialty}
        onChange={specialty => onChange({specialty})}
      />
    </ChipStrip>
  );
});

export function RegionChip() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const region = usePlaceWords().shortRegion(useRegion());
  return (
    <Chip
      opensList
      label={region}
      aria-label={t('region.change', {region})}
      onPress={() => navigation.navigate(ROUTES.RegionPicker)}
    />
  );
}

const styles = StyleSheet.create({
  types: {flexDirection: 'row', gap: 7},
});
