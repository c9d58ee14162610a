import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {canCancel} from '../../../domain/booking/rules';
import {hasPlace, type SlotDay} from '../../../domain/booking/slotDays';
import type {Facility} from '../../../domain/contract/facility';
import type {Member} from '../../../domain/contract/member';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {RowsCard} from '../../components/Card';
import {FacilityRow} from '../../components/facility/FacilityRow';
import {MemberChips} from '../../components/MemberChips';
import {Body, Footer} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SaveFailure} from '../../components/states/Failure';
import {useStacked} from '../../components/useStacked';
import {useMemberName} from '../../language/useMemberName';
import {dotted} from '../../language/usePlaceWords';
import {useVisitTime} from '../../language/useVisitTime';
import {useWhereWords} from '../../language/useWhereWords';
import type {useBook} from '../../network/appointments/useBook';
import {failureOf, NoReplyError} from '../../network/failure';
import {useNow} from '../../shared/hooks/useNow';
import {useOnline} from '../../shared/services';
import {DateStrip} from './DateStrip';
import {SlotGrid} from './SlotGrid';

interface Props {
  facility: Facility;
  days: SlotDay[];
  members: Member[];
  firstMemberId?: string;
  booking: ReturnType<typeof useBook>['attempt'];
  onRefresh(): Promise<unknown>;
}

export function BookingForm({
  facility,
  days,
  members,
  firstMemberId,
  booking,
  onRefresh,
}: Props) {
  const {t} = useTranslation();
  const cramped = useStacked(320);
  const online = useOnline();
  const now = useNow();
  const visitTime = useVisitTime();
  const nameOf = useMemberName();
  const where = useWhereWords()(facility, {street: true});
  const [date, setDate] = useState(days.find(hasPlace)?.date);
  const [slotId, setSlotId] = useState<string>();
  const [memberId, setMemberId] = useState(firstMemberId);

  const inUse = days.filter(({slots}) => slots.length > 0);
  const day = inUse.find(each => each.date === date) ?? inUse[0];
  const slot = day?.slots.find(({id}) => id === slotId);
  const patient = members.find(({id}) => id === memberId) ?? members[0];
  if (!day || !patient) {
    return null;
  }

  /** A new choice clears the last refusal. Nothing changes while a booking is on its way. */
  const choosing = (set: (value: string) => void) => (value: string) => {
    if (!booking.isPending) {
      booking.reset();
      set(value);
    }
  };

  const confirm = (id: string) =>
    booking.mutate(
      {slotId: id, memberId: patient.isSelf ? null : patient.id},
      {
        onError: error =>
          failureOf(error) === 'slot_full' && setSlotId(undefined),
      },
    );

  const final = slot && !canCancel({status: 'pending', start: slot.start}, now);
  const terms = (
    <AppText variant="note" color="quiet">
      {t(final ? 'booking.finalTerms' : 'booking.terms')}
    </AppText>
  );
  return (
    <>
      <Body onRefresh={onRefresh}>
        <RowsCard>
          <FacilityRow facility={facility} detail={where} />
        </RowsCard>
        <Section title={t('booking.patient')}>
          <MemberChips
            label={t('booking.patient')}
            members={members}
            chosen={patient}
            onChoose={choosing(setMemberId)}
          />
        </Section>
        <DateStrip days={days} chosen={day.date} onChoose={choosing(setDate)} />
        <SlotGrid
          slots={day.slots}
          chosenId={slotId}
          onChoose={choosing(setSlotId)}
        />
        {cramped && terms}
      </Body>
      <Footer>
        <SaveFailure
          error={online ? booking.error : new NoReplyError('offline')}
        />
        {slot && (
          <View>
            <AppText variant="strong" maxScale={1.5}>
              {dotted(visitTime(slot.start), nameOf(patient))}
            </AppText>
            {!cramped && terms}
          </View>
        )}
        <Button
          label={t(slot ? 'booking.confirm' : 'booking.choose')}
          disabled={!slot}
          busy={booking.isPending}
          onPress={() => slot && confirm(slot.id)}
        />
      </Footer>
    </>
  );
}
