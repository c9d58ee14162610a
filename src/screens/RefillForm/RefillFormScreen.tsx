import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {MAX_MEMBER_NAME_LENGTH} from '../../../domain/contract/member';
import type {ReminderDraft} from '../../../domain/contract/reminder';
import {localTime} from '../../../domain/localTime';
import {parseDays} from '../../../domain/reminders/parseDays';
import {
  DAYS_SUPPLIED,
  dayToRemind,
  pickupWindows,
  USUAL_DAYS_SUPPLIED,
  type PickupWindow,
} from '../../../domain/reminders/refill';
import {instantOf, timingFrom} from '../../../domain/reminders/times';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Header} from '../../components/Header';
import {FieldPair} from '../../components/reminder/FieldPair';
import {PlaceField} from '../../components/reminder/PlaceField';
import {ClockField, DateField} from '../../components/reminder/TimeFields';
import {Body, Screen} from '../../components/Screen';
import {FormFooter} from '../../components/states/FormFooter';
import {TextField} from '../../components/TextField';
import {useTextFault} from '../../language/useTextFault';
import {useSaveRefill} from '../../network/reminders/useSaveRefill';
import {useDiscardGuard} from '../../shared/hooks/useDiscardGuard';
import {useNow} from '../../shared/hooks/useNow';
import {PatientField} from './PatientField';
import {PickupField} from './PickupField';

const emptyFields = () => ({
  firstPickup: localTime(Date.now()).date,
  daysSupplied: String(USUAL_DAYS_SUPPLIED),
  /** Dates that the person put in place of those worked out. */
  edited: {} as Partial<Record<PickupWindow['pickup'], string>>,
  clock: '10:00',
  patient: '',
  facility: null as FacilitySummary | null,
});

export function RefillFormScreen() {
  const {t} = useTranslation();
  const faultOf = useTextFault();
  const now = useNow();
  const saving = useSaveRefill();
  const [initial] = useState(emptyFields);
  const [fields, setFields] = useState(initial);
  const [tried, setTried] = useState(false);
  const leave = useDiscardGuard(!shallowEqual(fields, initial));
  const change = (part: Partial<typeof fields>) =>
    setFields(latest => ({...latest, ...part}));

  const {firstPickup, edited, clock, facility} = fields;
  const name = fields.patient.trim();
  const days = parseDays(fields.daysSupplied, DAYS_SUPPLIED);
  const pickups = (days ? pickupWindows(firstPickup, days) : []).map(each => {
    const date = edited[each.pickup] ?? dayToRemind(each, clock, now);
    return {...each, date, passed: instantOf({date, clock}) <= now};
  });
  const ahead = pickups.filter(({passed}) => !passed);
  const nameFault = faultOf(name, MAX_MEMBER_NAME_LENGTH);
  const fault =
    nameFault || !days
      ? t('common.hasFaults')
      : ahead.length === 0 && t('reminders.refill.allPassed');

  const draftOf = ({pickup, date}: (typeof ahead)[number]): ReminderDraft => ({
    type: 'prescription',
    title: t(
      `reminders.refill.${name ? 'reminderTitleFor' : 'reminderTitle'}`,
      {
        name,
        pickup: t(`reminders.refill.pickup.${pickup}`),
      },
    ),
    note: t('reminders.refill.note'),
    facilityId: facility?.id ?? null,
    appointmentId: null,
    active: true,
    ...timingFrom({date, clock}, 0, now),
  });

  const save = () => {
    setTried(true);
    if (!fault) {
      saving.mutate(ahead.map(draftOf), {onSuccess: leave});
    }
  };

  return (
    <Screen>
      <Header title={t('reminders.refill.title')} />
      <Body>
        <Card>
          <AppText variant="note" color="quiet">
            {t('reminders.refill.intro')}
          </AppText>
          <PatientField
            name={name}
            error={nameFault}
            onChange={patient => change({patient})}
          />
          <FieldPair>
            <DateField
              pastToo
              label={t('reminders.refill.firstPickup')}
              value={firstPickup}
              onChange={date => change({firstPickup: date, edited: {}})}
            />
            <TextField
              label={t('reminders.refill.daysSupplied')}
              unit={t('reminders.days')}
              inputMode="numeric"
              selectTextOnFocus
              defaultValue={fields.daysSupplied}
              error={days ? undefined : t('reminders.daysFault', DAYS_SUPPLIED)}
              onChangeText={daysSupplied => change({daysSupplied, edited: {}})}
            />
          </FieldPair>
        </Card>
        <Card>
          <AppText variant="note" color="quiet">
            {t('reminders.refill.printedDates')}
          </AppText>
          {pickups.map(each => (
            <PickupField
              key={each.pickup}
              {...each}
              onChange={date =>
                change({edited: {...edited, [each.pickup]: date}})
              }
            />
          ))}
          <ClockField
            label={t('reminders.refill.time')}
            value={clock}
            onChange={value => change({clock: value})}
          />
        </Card>
        <Card>
          <PlaceField
            value={facility}
            onChange={place => change({facility: place})}
          />
        </Card>
      </Body>
      <FormFooter
        fault={tried && fault}
        error={saving.error}
        busy={saving.isPending}
        onSubmit={save}
      />
    </Screen>
  );
}
