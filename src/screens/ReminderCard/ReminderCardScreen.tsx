import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Logo} from '../../components/Logo';
import {NoticeCard} from '../../components/NoticeCard';
import {Body, Screen} from '../../components/Screen';
import {PendingBody} from '../../components/states/QueryBody';
import {useReminders} from '../../network/reminders/useReminders';
import type {ScreenProps} from '../../routes/names';
import {DueCard} from './DueCard';

export function ReminderCardScreen({
  route,
  navigation,
}: ScreenProps<'ReminderCard'>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useReminders();
  const reminder = query.data?.find(({id}) => id === route.params.id);
  const dismiss = (
    <Button
      label={t('reminders.card.dismiss')}
      onPress={() => navigation.goBack()}
    />
  );

  if (!reminder && (query.isFetching || !query.isSuccess)) {
    return (
      <Screen>
        <Header title={t('reminders.title')} />
        <PendingBody query={query} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Body centred style={{marginTop: insets.top}}>
        <View style={styles.brand}>
          <Logo size={44} />
          <AppText variant="figure" maxScale={1.5}>
            {t('common.appName')}
          </AppText>
        </View>
        {reminder ? (
          <DueCard reminder={reminder}>{dismiss}</DueCard>
        ) : (
          <NoticeCard
            icon={BellOff}
            tone="quiet"
            title={t('reminders.card.gone')}>
            {dismiss}
          </NoticeCard>
        )}
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    marginBottom: 28,
  },
});
