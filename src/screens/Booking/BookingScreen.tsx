import CalendarX from 'lucide-react-native/icons/calendar-x';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {slotDays} from '../../../domain/booking/slotDays';
import type {Facility} from '../../../domain/contract/facility';
import {canCall} from '../../../domain/phone/canCall';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {NoticeCard} from '../../components/NoticeCard';
import {Body, Screen} from '../../components/Screen';
import {PendingBody} from '../../components/states/QueryBody';
import {usePlaceWords} from '../../language/usePlaceWords';
import {useBook} from '../../network/appointments/useBook';
import {useSlots} from '../../network/appointments/useSlots';
import {useMembers} from '../../network/members/useMembers';
import type {ScreenProps} from '../../routes/names';
import {useCall} from '../../shared/hooks/useCall';
import {useNow} from '../../shared/hooks/useNow';
import {BookingFailure} from './BookingFailure';
import {BookingForm} from './BookingForm';
import {BookingResult} from './BookingResult';

export function BookingScreen({route: {params}}: ScreenProps<'Booking'>) {
  const {t} = useTranslation();
  const offer = useSlots(params.facilityId);
  const members = useMembers();
  const {attempt, booked, startOver} = useBook();
  const now = useNow();

  const content = () => {
    if (booked) {
      return <BookingResult visit={booked} onChooseAgain={startOver} />;
    }
    if (!offer.data || !members.data) {
      const query = offer.data ? members : offer;
      return query.error ? (
        <BookingFailure
          facilityId={params.facilityId}
          error={query.error}
          onRetry={() => Promise.all([offer.refetch(), members.refetch()])}
        />
      ) : (
        <PendingBody query={query} />
      );
    }
    const {facility, slots} = offer.data;
    const days = slotDays(slots, now);
    return facility.bookingEnabled && days.some(day => day.slots.length > 0) ? (
      <BookingForm
        facility={facility}
        days={days}
        members={members.data}
        firstMemberId={params.memberId}
        booking={attempt}
        onRefresh={offer.refetch}
      />
    ) : (
      <NothingToBook facility={facility} />
    );
  };

  return (
    <Screen>
      <Header title={t('booking.title')} />
      {content()}
    </Screen>
  );
}

function NothingToBook({facility}: {facility: Facility}) {
  const {t} = useTranslation();
  const words = usePlaceWords();
  const {callPlace} = useCall();
  const callable = canCall(facility);
  return (
    <Body centred>
      <NoticeCard
        icon={CalendarX}
        title={t(
          facility.bookingEnabled
            ? 'booking.none'
            : 'failure.booking_unavailable',
        )}
        message={callable ? t('booking.noneMessage') : undefined}>
        {callable && (
          <Button
            icon={Phone}
            label={words.phone(facility)}
            onPress={() => callPlace(facility)}
          />
        )}
      </NoticeCard>
    </Body>
  );
}
