import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isCalledOff} from '../../../domain/booking/rules';
import {queueProgress} from '../../../domain/booking/visits';
import type {Appointment} from '../../../domain/contract/appointment';
import {sessionOfSlot} from '../../../domain/taiwanTime';
import {useLanguage} from '../../language/LanguageProvider';
import {dotted} from '../../language/usePlaceWords';
import {useVisitTime} from '../../language/useVisitTime';
import {useOpenFacility} from '../../network/facilities/useOpenFacility';
import {useNow} from '../../shared/hooks/useNow';
import type {Tone} from '../../styles/colors';
import {themedStyles} from '../../styles/theme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {CallButton} from '../facility/CallButton';
import {Tag} from '../Tag';
import {Touchable} from '../Touchable';
import {QueueProgress} from './QueueProgress';

const TONE_OF_STATUS: Record<Appointment['status'], Tone> = {
  pending: 'amber',
  confirmed: 'brand',
  rejected: 'danger',
  cancelled: 'quiet',
  done: 'quiet',
};

interface Props {
  visit: Appointment;
  /** Its actions. */
  children?: ReactNode;
}

export function VisitCard({visit, children}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const visitTime = useVisitTime();
  const openFacility = useOpenFacility();
  const english = useLanguage() === 'en';
  const progress = queueProgress(visit, useNow());
  const {facility, status, start, ticketNo} = visit;

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Touchable style={styles.words} onPress={() => openFacility(facility)}>
          <View style={styles.line}>
            <AppText variant="title">{visitTime(start)}</AppText>
            <Tag
              tone={TONE_OF_STATUS[status]}
              label={t(`appointments.status.${status}`)}
            />
          </View>
          <View style={styles.line}>
            <AppText>{facility.displayName}</AppText>
            {facility.closed && (
              <Tag tone="danger" label={t('facility.status.closedDown')} />
            )}
          </View>
          {english && <AppText variant="note">{facility.nameEn}</AppText>}
          <AppText variant="note" color="quiet">
            {dotted(
              visit.memberName ?? t('family.self'),
              t(`facility.session.${sessionOfSlot(start)}`),
              !progress &&
                !isCalledOff(visit) &&
                ticketNo !== null &&
                t('appointments.ticket', {number: ticketNo}),
            )}
          </AppText>
        </Touchable>
        <CallButton facility={facility} />
      </View>
      {progress && <QueueProgress {...progress} />}
      {children}
    </Card>
  );
}

const useStyles = themedStyles(({largeType}) => ({
  card: {gap: 10, paddingVertical: 12},
  top: {
    flexDirection: 'row',
    alignItems: largeType ? 'flex-start' : 'center',
    gap: 6,
  },
  words: {flex: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
}));
