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
import {useTheme} from '../../styles/theme';
import {ReminderList} from './ReminderList';

export function RemindersScreen() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {largeType} = useTheme();
  const query = useReminders();
  // At large type it scrolls with the list: two stacked buttons would take a quarter of a small screen.
  const refill = (
    <Button
      kind="tinted"
      icon={Pill}
      label={t('reminders.refill.action')}
      onPress={() => navigate(ROUTES.RefillForm)}
    />
  );
  return (
    <Screen>
      <Header title={t('reminders.title')} />
      {query.data ? (
        <ReminderList
          reminders={query.data}
          error={query.error}
          refetch={query.refetch}
          foot={largeType ? refill : null}
        />
      ) : (
        <PendingBody query={query} />
      )}
      <Footer>
        <ButtonRow>
          {!largeType && refill}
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
