import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipStrip} from '../../components/Chip';
import {LocateChip} from '../../components/LocateChip';
import {ROUTES} from '../../routes/names';
import {GUTTER} from '../../styles/theme';

/** Above the list, where someone in a hurry sees them without scrolling. */
export function NearbyShortcuts() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.shortcuts}>
      <ChipStrip>
        <Chip
          icon={Clock}
          label={t('search.filter.openNow')}
          onPress={() =>
            navigation.navigate(ROUTES.Search, {
              type: 'clinic',
              openNow: 'true',
            })
          }
        />
        <Chip
          icon={Siren}
          label={t('home.nearby.emergencyRooms')}
          onPress={() =>
            navigation.navigate(ROUTES.Search, {emergency: 'true'})
          }
        />
        <LocateChip />
      </ChipStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: {marginHorizontal: -GUTTER, marginTop: -4, marginBottom: -6},
});
