import {startOfDay} from 'date-fns/startOfDay';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {localTime} from '../../../domain/localTime';
import {instantOf} from '../../../domain/reminders/times';
import {useLanguage} from '../../language/LanguageProvider';
import {useServices} from '../../shared/services';
import type {DateTimePickerProps} from '../../shared/services/dateTimePicker';
import {useTheme} from '../../styles/theme';
import {PickerField} from '../TextField';
import {useReminderWords} from './useReminderWords';

/** A day on which no clocks change, so that every time of day can be picked. */
const PLAIN_DAY = '2025-01-01';

function Field({
  text,
  onConfirm,
  ...picker
}: {text: string} & Pick<
  DateTimePickerProps,
  'title' | 'mode' | 'value' | 'minimum' | 'onConfirm'
>) {
  const {t} = useTranslation();
  const {DateTimePicker} = useServices();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={picker.title}
        value={text}
        icon={picker.mode === 'date' ? Calendar : Clock}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <DateTimePicker
        {...picker}
        open={open}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        languageTag={useLanguage()}
        dark={useTheme().dark}
        onConfirm={value => {
          setOpen(false);
          onConfirm(value);
        }}
        onCancel={() => setOpen(false)}
      />
    </>
  );
}

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

/** Picks a YYYY-MM-DD: today or later, unless `pastToo`. */
export const DateField = ({
  label,
  value,
  onChange,
  pastToo,
}: Props & {pastToo?: boolean}) => (
  <Field
    mode="date"
    title={label}
    text={useReminderWords().day(value)}
    value={instantOf({date: value, clock: '12:00'})}
    minimum={pastToo ? undefined : startOfDay(Date.now())}
    onConfirm={picked => onChange(localTime(picked).date)}
  />
);

/** Picks an HH:mm. */
export const ClockField = ({label, value, onChange}: Props) => (
  <Field
    mode="time"
    title={label}
    text={value}
    value={instantOf({date: PLAIN_DAY, clock: value})}
    onConfirm={picked => onChange(localTime(picked).clock)}
  />
);
