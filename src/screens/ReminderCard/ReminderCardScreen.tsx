import BellOff from 'lucide-react-native/icons/bell-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Logo} from '../../components/Logo';
import {NoticeCard} from '../../components/NoticeCard';
import {Body, Footer, Screen} from '../../components/Screen';
import {PendingBody} from '../../components/states/QueryBody';
import {useReminders} from '../../network/reminders/useReminders';
import type {ScreenProps} from '../../routes/names';
import {useTheme} from '../../styles/theme';
import {DueCard} from './DueCard';

export function ReminderCardScreen({
  route,
  navigation,
}: ScreenProps<'ReminderCard'>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {largeType} = useTheme();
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
        {!largeType && (
          <View style={styles.brand}>
            <Logo size={44} />
            <AppText variant="figure" maxScale={1.5}>
              {t('common.appName')}
            </AppText>
          </View>
        )}
        {reminder ? (
          <DueCard reminder={reminder}>{!largeType && dismiss}</DueCard>
        ) : (
          <NoticeCard
            icon={BellOff}
            tone="quiet"
            title={t('reminders.card.gone')}>
            {!largeType && dismiss}
          </NoticeCard>
        )}
      </Body>
      {/* At large type the card runs to several screens, and this is the way out. */}
      {largeType && <Footer>{dismiss}</Footer>}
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
