import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {shallowEqual} from 'react-redux';
import {
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  REMINDER_TYPES,
  type Reminder,
} from '../../../domain/contract/reminder';
import {instantOf} from '../../../domain/reminders/times';
import {TextButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {PlaceField} from '../../components/reminder/PlaceField';
import {Body} from '../../components/Screen';
import {FormFooter} from '../../components/states/FormFooter';
import {TextField} from '../../components/TextField';
import {useTextFault} from '../../language/useTextFault';
import {useDeleteReminder} from '../../network/reminders/useDeleteReminder';
import {useSaveReminder} from '../../network/reminders/useSaveReminder';
import {useDiscardGuard} from '../../shared/hooks/useDiscardGuard';
import {useConfirm} from '../../shared/messages/questions';
import {Choices} from './Choices';
import {draftOf, INTERVAL_DAYS, repeatDaysOf, type Fields} from './fields';
import {WhenCard} from './WhenCard';

/** Its props are read once, so that a refresh never changes what is being edited. */
export function ReminderForm(props: {start: Fields; saved?: Reminder}) {
  const [{start, saved}] = useState(props);
  const {t} = useTranslation();
  const faultOf = useTextFault();
  const confirm = useConfirm();
  // A visit's reminder takes the visit's id, so that two phones cannot make two.
  const [id] = useState(() => saved?.id ?? start.appointmentId ?? uuid.v4());
  const saving = useSaveReminder();
  const deleting = useDeleteReminder();

  const {when: initialWhen, ...initialWords} = start;
  const [words, setWords] = useState(initialWords);
  const [when, setWhen] = useState(initialWhen);
  const [triedAt, setTriedAt] = useState<Date>();
  const change = (part: Partial<typeof words>) => setWords({...words, ...part});
  const sameTime = shallowEqual(when, initialWhen);
  const kept = sameTime ? saved : undefined;
  const leave = useDiscardGuard(
    !sameTime || !shallowEqual(words, initialWords),
  );

  const faultsAt = (now: Date) => ({
    title: faultOf(
      words.title,
      MAX_TITLE_LENGTH,
      t('reminders.form.titleMissing'),
    ),
    note: faultOf(words.note, MAX_NOTE_LENGTH),
    time:
      !kept && when.repeat === 'none' && instantOf(when) <= now
        ? t('failure.time_has_passed')
        : undefined,
    interval:
      repeatDaysOf(when) === null
        ? t('reminders.daysFault', INTERVAL_DAYS)
        : undefined,
  });
  const isFaulty = (now: Date) => Object.values(faultsAt(now)).some(Boolean);
  const faults = triedAt && faultsAt(triedAt);

  const save = () => {
    const now = new Date();
    setTriedAt(now);
    if (!isFaulty(now)) {
      const draft = draftOf({...words, when}, kept, now);
      saving.mutate({id, draft}, {onSuccess: leave});
    }
  };

  const remove = async ({title}: Reminder) => {
    const confirmed = await confirm({
      title: t('reminders.remove.question', {title}),
      message: t('reminders.remove.message'),
      confirmLabel: t('common.delete'),
    });
    if (confirmed) {
      deleting.mutate(id, {onSuccess: leave});
    }
  };

  return (
    <>
      <Body>
        <Card>
          <Choices
            label={t('reminders.form.type')}
            values={REMINDER_TYPES}
            labelOf={type => t(`reminders.type.${type}`)}
            chosen={words.type}
            onChoose={type => change({type})}
          />
          <TextField
            label={t('reminders.form.title')}
            placeholder={t(`reminders.form.titlePrompt.${words.type}`)}
            defaultValue={words.title}
            error={faults?.title}
            onChangeText={title => change({title})}
          />
          <PlaceField
            value={words.facility}
            onChange={facility => change({facility})}
          />
        </Card>
        <WhenCard when={when} faults={faults ?? {}} onChange={setWhen} />
        <Card>
          <TextField
            multiline
            label={t('reminders.form.note')}
            defaultValue={words.note}
            error={faults?.note}
            onChangeText={note => change({note})}
          />
        </Card>
        {saved && (
          <TextButton
            icon={Trash}
            color="danger"
            label={t('reminders.remove.action')}
            disabled={saving.isPending || deleting.isPending}
            onPress={() => remove(saved)}
          />
        )}
      </Body>
      <FormFooter
        fault={
          triedAt !== undefined && isFaulty(triedAt) && t('common.hasFaults')
        }
        error={saving.error ?? deleting.error}
        busy={saving.isPending || deleting.isPending}
        onSubmit={save}
      />
    </>
  );
}
