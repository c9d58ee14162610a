import {useNavigation} from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow} from '../../components/Button';
import {Header} from '../../components/Header';
import {Footer, Screen} from '../../components/Screen';
import {PendingBody} from '../../components/states/QueryBody';
import {useReminders} from '../../network/reminders/useReminders';
import {ROUTES} from '../../routes/names';
import {ReminderList} from './ReminderList';

export function RemindersScreen() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const query = useReminders();
  return (
    <Screen>
      <Header title={t('reminders.title')} />
      {query.data ? (
        <ReminderList
          reminders={query.data}
          error={query.error}
          refetch={query.refetch}
        />
      ) : (
        <PendingBody query={query} />
      )}
      <Footer>
        <ButtonRow>
          <Button
            kind="tinted"
            icon={Pill}
            label={t('reminders.refill.action')}
            onPress={() => navigate(ROUTES.RefillForm)}
          />
          <Button
            icon={Plus}
            label={t('reminders.add')}
            onPress={() => navigate(ROUTES.ReminderForm)}
          />
        </ButtonRow>
      </Footer>
    </Screen>
  );
}
