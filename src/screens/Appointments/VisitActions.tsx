import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {canCancel, isActive} from '../../../domain/booking/rules';
import {isUpcoming} from '../../../domain/booking/visits';
import type {Appointment} from '../../../domain/contract/appointment';
import {canCall} from '../../../domain/phone/canCall';
import {AppText} from '../../components/AppText';
import {Button, ButtonRow} from '../../components/Button';
import {SaveFailure} from '../../components/states/Failure';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {useVisitTime} from '../../language/useVisitTime';
import {useCancelAppointment} from '../../network/appointments/useCancelAppointment';
import {failureOf} from '../../network/failure';
import {ROUTES} from '../../routes/names';
import {useCall} from '../../shared/hooks/useCall';
import {useNow} from '../../shared/hooks/useNow';
import {useConfirm} from '../../shared/messages/questions';
import {useTheme} from '../../styles/theme';

export function VisitActions({visit}: {visit: Appointment}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const words = usePlaceWords();
  const visitTime = useVisitTime();
  const confirm = useConfirm();
  const {callPlace} = useCall();
  const {largeType} = useTheme();
  const now = useNow();
  const cancellation = useCancelAppointment();
  const {facility} = visit;

  // The list recycles this component, so an attempt may belong to another visit.
  const attempt = cancellation.variables === visit.id ? cancellation : null;
  const stands = isActive(visit) && isUpcoming(visit, now);
  const tooLate =
    stands &&
    (!canCancel(visit, now) || failureOf(attempt?.error) === 'cancel_too_late');

  const cancel = async () => {
    const confirmed = await confirm({
      title: t('appointments.cancelQuestion'),
      message: dotted(
        visitTime(visit.start),
        words.spokenName(facility),
        visit.memberName,
      ),
      confirmLabel: t('appointments.cancelConfirm'),
      cancelLabel: t('appointments.keep'),
    });
    if (confirmed) {
      cancellation.mutate(visit.id);
    }
  };

  if (tooLate) {
    return (
      <>
        <AppText variant="note" color="quiet">
          {t('failure.cancel_too_late')}
        </AppText>
        {canCall(facility) && (
          <Button
            kind="tinted"
            label={
              largeType
                ? t('appointments.callToCancelShort')
                : t('appointments.callToCancel', {
                    number: words.phone(facility),
                  })
            }
            onPress={() => callPlace(facility)}
          />
        )}
      </>
    );
  }
  return (
    <>
      {visit.status === 'rejected' && (
        <AppText variant="note" color="quiet">
          {t('appointments.rejectedHint')}
        </AppText>
      )}
      <SaveFailure error={attempt?.error} />
      {(stands || facility.bookingEnabled) && (
        <ButtonRow>
          {stands && (
            <Button
              kind="danger"
              label={t('appointments.cancel')}
              aria-label={t('appointments.cancelLabel')}
              busy={attempt?.isPending}
              onPress={cancel}
            />
          )}
          {facility.bookingEnabled && (
            <Button
              kind="tinted"
              label={t('appointments.bookAgain')}
              onPress={() =>
                navigation.navigate(ROUTES.Booking, {
                  facilityId: facility.id,
                  memberId: visit.memberId ?? undefined,
                })
              }
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}
