import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Tag} from '../../components/Tag';
import {usePlaceWords} from '../../language/usePlaceWords';

/** Absent when the line under the name has already said them all. */
export function SpecialtiesCard({facility}: {facility: FacilitySummary}) {
  const {t} = useTranslation();
  const words = usePlaceWords();
  const labels = [...new Set(facility.specialties.map(words.specialty))];
  const said = words.kind(facility);
  return labels.every(label => said.includes(label)) ? null : (
    <Card>
      <AppText role="heading" variant="strong">
        {t('clinic.specialties')}
      </AppText>
      <View accessible style={styles.tags}>
        {labels.map(label => (
          <Tag key={label} label={label} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
