import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isCalledOff} from '../../../domain/booking/rules';
import type {Appointment} from '../../../domain/contract/appointment';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {NoticeCard} from '../../components/NoticeCard';
import {ReminderOffer} from '../../components/ReminderOffer';
import {Body} from '../../components/Screen';
import {Figures} from '../../components/visit/Figures';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {useVisitTime} from '../../language/useVisitTime';
import {ROUTES} from '../../routes/names';
import {useOpenTab} from '../../routes/useOpenTab';
import {useAnnounce} from '../../shared/hooks/useAnnounce';

interface Props {
  visit: Appointment;
  onChooseAgain(): void;
}

/** Follows the booking from pending to the clinic's answer. */
export function BookingResult({visit, onChooseAgain}: Props) {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const visitTime = useVisitTime();
  const {spokenName} = usePlaceWords();
  const {status, ticketNo} = visit;
  const calledOff = isCalledOff(visit);
  const standingIcon = status === 'pending' ? Hourglass : CalendarCheck;

  const title = t(`booking.result.${status}`);
  useAnnounce(title);

  return (
    <Body centred>
      <NoticeCard
        icon={calledOff ? CalendarX : standingIcon}
        tone={calledOff ? 'danger' : 'brand'}
        title={title}>
        <View>
          <AppText variant="strong" centred>
            {dotted(
              visitTime(visit.start),
              visit.memberName ?? t('family.self'),
            )}
          </AppText>
          <AppText color="quiet" centred>
            {spokenName(visit.facility)}
          </AppText>
        </View>
        {status === 'confirmed' && ticketNo !== null && (
          <Figures
            figures={[{label: t('appointments.queue.ticket'), value: ticketNo}]}
          />
        )}
        {status === 'pending' && (
          <AppText variant="note" color="quiet" centred>
            {t('booking.pendingMessage')}
          </AppText>
        )}
        {calledOff && (
          <Button label={t('booking.chooseAnother')} onPress={onChooseAgain} />
        )}
      </NoticeCard>
      <ReminderOffer appointmentId={visit.id} />
      <Button
        kind="plain"
        label={t('common.done')}
        onPress={() => openTab({screen: ROUTES.Home})}
      />
    </Body>
  );
}
