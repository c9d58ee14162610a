import {useNavigation} from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {Button} from '../../components/Button';
import {CallButton} from '../../components/facility/CallButton';
import {FavouriteStar} from '../../components/facility/FavouriteStar';
import {IconButton} from '../../components/IconButton';
import {Footer} from '../../components/Screen';
import {usePlaceWords} from '../../language/usePlaceWords';
import {ROUTES} from '../../routes/names';
import {useCall} from '../../shared/hooks/useCall';
import {useFailureToast} from '../../shared/messages/toasts';
import {useServices} from '../../shared/services';
import {useTheme} from '../../styles/theme';

interface Props {
  facility: FacilitySummary;
}

export function HeaderActions({facility}: Props) {
  const {t} = useTranslation();
  const {device} = useServices();
  const words = usePlaceWords();
  const tellFailure = useFailureToast();

  function share() {
    const lines = [
      facility.displayName,
      words.english && facility.nameEn,
      facility.phone && words.phone(facility),
      facility.address,
    ];
    device.share(lines.filter(Boolean).join('\n')).catch(tellFailure);
  }

  return (
    <View style={styles.icons}>
      {!facility.closed && (
        <IconButton icon={Share2} label={t('clinic.share')} onPress={share} />
      )}
      <FavouriteStar facility={facility} />
    </View>
  );
}

export function FooterActions({facility}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {largeType} = useTheme();
  const {callPlace} = useCall();
  const {id: facilityId, type, closed, bookingEnabled, phone} = facility;

  if (closed) {
    return (
      <Footer>
        <Button
          icon={Search}
          label={t('clinic.findAnother')}
          onPress={() => navigation.navigate(ROUTES.Search, {type})}
        />
      </Footer>
    );
  }

  const hasMainAction = bookingEnabled || phone !== null;
  const reminder = {
    icon: BellPlus,
    label: t('clinic.addReminder'),
    onPress: () => navigation.navigate(ROUTES.ReminderForm, {facilityId}),
  };
  // At large type one label fits, and the name pushes the page's own call button out of sight.
  return (
    <Footer>
      <View style={styles.buttons}>
        {largeType && hasMainAction ? (
          <IconButton color="brand" ground="tint" {...reminder} />
        ) : (
          <Button
            kind="tinted"
            style={hasMainAction ? styles.second : styles.button}
            {...reminder}
          />
        )}
        {largeType && bookingEnabled && <CallButton facility={facility} />}
        {!bookingEnabled && phone !== null && (
          <Button
            icon={Phone}
            label={t('facility.call')}
            style={styles.button}
            onPress={() => callPlace(facility)}
          />
        )}
        {bookingEnabled && (
          <Button
            icon={largeType ? undefined : CalendarPlus}
            label={t('clinic.book')}
            style={styles.button}
            onPress={() => navigation.navigate(ROUTES.Booking, {facilityId})}
          />
        )}
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  icons: {flexDirection: 'row', marginRight: -10},
  buttons: {flexDirection: 'row', alignItems: 'center', gap: 10},
  button: {flex: 1},
  // Half of the row, or more where its label would wrap.
  second: {minWidth: '48.5%', maxWidth: '60%'},
});
