import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Droplet from 'lucide-react-native/icons/droplet';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowsCard} from '../../components/Card';
import {Icon} from '../../components/Icon';

const BENEFITS = [
  ['favourites', Star],
  ['booking', CalendarCheck],
  ['reminders', Bell],
  ['water', Droplet],
] as const;

export function Benefits() {
  const {t} = useTranslation();
  return (
    <RowsCard style={styles.card}>
      {BENEFITS.map(([benefit, icon]) => (
        <View key={benefit} style={styles.benefit}>
          <Icon icon={icon} size={20} />
          <AppText>{t(`signIn.benefit.${benefit}`)}</AppText>
        </View>
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: 22},
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
  },
});
