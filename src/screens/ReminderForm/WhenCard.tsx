import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Fault} from '../../components/Fault';
import {FieldPair} from '../../components/reminder/FieldPair';
import {ClockField, DateField} from '../../components/reminder/TimeFields';
import {TextField} from '../../components/TextField';
import {Choices} from './Choices';
import {REPEATS, type When} from './fields';

interface Props {
  when: When;
  faults: {time?: string; interval?: string};
  onChange(when: When): void;
}

export function WhenCard({when, faults, onChange}: Props) {
  const {t} = useTranslation();
  return (
    <Card>
      <FieldPair>
        <DateField
          label={t('reminders.form.date')}
          value={when.date}
          onChange={date => onChange({...when, date})}
        />
        <ClockField
          label={t('reminders.form.time')}
          value={when.clock}
          onChange={clock => onChange({...when, clock})}
        />
      </FieldPair>
      {faults.time !== undefined && <Fault>{faults.time}</Fault>}
      <Choices
        label={t('reminders.form.repeat')}
        values={REPEATS}
        labelOf={repeat => t(`reminders.repeat.${repeat}`)}
        chosen={when.repeat}
        onChoose={repeat => onChange({...when, repeat})}
      />
      {when.repeat === 'custom' && (
        <TextField
          label={t('reminders.form.interval')}
          unit={t('reminders.days')}
          inputMode="numeric"
          selectTextOnFocus
          defaultValue={when.interval}
          error={faults.interval}
          onChangeText={interval => onChange({...when, interval})}
        />
      )}
    </Card>
  );
}
