import {useNavigation} from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Header, HeaderButton} from '../../components/Header';
import {Footer, Screen} from '../../components/Screen';
import {PendingBody} from '../../components/states/QueryBody';
import {useStacked} from '../../components/useStacked';
import {useReminders} from '../../network/reminders/useReminders';
import {ROUTES} from '../../routes/names';
import {ReminderList} from './ReminderList';

export function RemindersScreen() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const cramped = useStacked(310);
  const query = useReminders();
  // Without room for both, it goes in the header: two stacked buttons would take a quarter of a small screen.
  const refill = {
    label: t('reminders.refill.action'),
    onPress: () => navigate(ROUTES.RefillForm),
  };
  return (
    <Screen>
      <Header
        title={t('reminders.title')}
        right={cramped && <HeaderButton {...refill} />}
      />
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
        <View style={styles.actions}>
          {!cramped && (
            <Button
              {...refill}
              kind="tinted"
              icon={Pill}
              style={styles.action}
            />
          )}
          <Button
            icon={Plus}
            label={t('reminders.add')}
            style={styles.action}
            onPress={() => navigate(ROUTES.ReminderForm)}
          />
        </View>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', gap: 10},
  // Each is as wide as its label asks, so that neither wraps on a narrow phone.
  action: {flexGrow: 1, flexShrink: 1},
});
