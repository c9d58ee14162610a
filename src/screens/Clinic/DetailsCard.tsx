import Accessibility from 'lucide-react-native/icons/accessibility';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Receipt from 'lucide-react-native/icons/receipt';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {canCall} from '../../../domain/phone/canCall';
import {doorInEnglish} from '../../../domain/readings/doorInEnglish';
import {fold} from '../../../domain/readings/fold';
import {websiteHost} from '../../../domain/websiteHost';
import {AppText} from '../../components/AppText';
import {RowsCard} from '../../components/Card';
import {Icon, type IconShape} from '../../components/Icon';
import {Touchable, type TouchableProps} from '../../components/Touchable';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {useWhereWords} from '../../language/useWhereWords';
import type {KnownFacility} from '../../network/facilities/useFacilityPage';
import {useFailureToast, useToast} from '../../shared/messages/toasts';
import {useServices} from '../../shared/services';
import {useTheme} from '../../styles/theme';
import {useDistanceWords} from './useDistanceWords';

export function DetailsCard({facility}: {facility: KnownFacility}) {
  const {t} = useTranslation();
  const {device} = useServices();
  const toast = useToast();
  const tellFailure = useFailureToast();
  const words = usePlaceWords();
  const phone = words.phone(facility);
  const where = useWhereWords()(facility, {street: true});
  const distance = useDistanceWords(facility);
  const {name, displayName, address, street, closed} = facility;
  const inEnglish = [doorInEnglish(address, street), where]
    .filter(Boolean)
    .join(', ');
  // Of a place that has closed down, only where it stood is still true.
  const {
    website,
    registrationFee: amount,
    stepFree,
  }: Partial<KnownFacility> = closed ? {} : facility;
  const host = website ? websiteHost(website) : null;

  const copying = (text: string, label: string) => ({
    icon: Copy,
    label,
    onPress: () =>
      device
        .copy(text)
        .then(() => toast({text: t('clinic.copied')}), tellFailure),
  });

  return (
    <RowsCard>
      <Detail
        icon={MapPin}
        // The Chinese stays, to show a driver or paste into a map.
        text={words.english ? `${address}\n${inEnglish}` : address}
        note={distance}
        action={copying(address, t('clinic.copyAddress'))}
      />
      {canCall(facility) && (
        <Detail
          icon={Phone}
          text={phone}
          action={copying(phone, t('clinic.copyPhone'))}
        />
      )}
      {typeof amount === 'number' && (
        <Detail
          icon={Receipt}
          text={amount > 0 ? t('clinic.fee', {amount}) : t('clinic.noFee')}
        />
      )}
      {stepFree && <Detail icon={Accessibility} text={t('clinic.stepFree')} />}
      {website && host ? (
        <Detail
          icon={Globe}
          text={host}
          action={{
            icon: ExternalLink,
            role: 'link',
            label: t('clinic.website'),
            onPress: () =>
              device
                .openLink(website)
                .catch(() => toast({text: t('clinic.cannotOpen')})),
          }}
        />
      ) : null}
      {fold(name) !== fold(displayName) && (
        <Detail icon={Landmark} text={name} note={t('clinic.legalName')} />
      )}
    </RowsCard>
  );
}

interface DetailProps {
  icon: IconShape;
  text: string;
  note?: string;
  action?: TouchableProps & {icon: IconShape; label: string};
}

function Detail({icon, text, note, action}: DetailProps) {
  const {largeType} = useTheme();
  const fact = (
    <>
      {!largeType && <Icon icon={icon} size={20} />}
      <View style={styles.text}>
        <AppText>{text}</AppText>
        {note !== undefined && (
          <AppText variant="note" color="quiet">
            {note}
          </AppText>
        )}
      </View>
    </>
  );
  if (!action) {
    return <View style={styles.row}>{fact}</View>;
  }
  const {icon: sign, label, ...touch} = action;
  return (
    <Touchable
      aria-label={dotted(text, note, label)}
      style={styles.row}
      {...touch}>
      {fact}
      <Icon icon={sign} size={18} color="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
  },
  text: {flex: 1},
});
