import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {NoticeCard} from '../../components/NoticeCard';
import {Body, Screen} from '../../components/Screen';
import {TAB_ROLE, Touchable} from '../../components/Touchable';
import {useAskToSignIn} from '../../shared/session/useAskToSignIn';
import {useSession} from '../../shared/session/useSession';
import {themedStyles, TOUCH} from '../../styles/theme';
import {FindClinicButton} from './FindClinicButton';
import {VisitList} from './VisitList';

const PERIODS = ['upcoming', 'past'] as const;

export function AppointmentsScreen() {
  const {t} = useTranslation();
  const styles = useStyles();
  const {userId} = useSession();
  const askToSignIn = useAskToSignIn();
  const [shown, setShown] = useState<(typeof PERIODS)[number]>('upcoming');

  return (
    <Screen>
      <Header tab title={t('appointments.title')}>
        {userId !== null && (
          <View role="tablist" style={styles.tabs}>
            {PERIODS.map(period => (
              <Touchable
                key={period}
                role={TAB_ROLE}
                aria-selected={period === shown}
                style={[styles.tab, period === shown && styles.selected]}
                onPress={() => setShown(period)}>
                <AppText
                  variant="strong"
                  maxScale={1.75}
                  color={period === shown ? 'brand' : 'quiet'}>
                  {t(`appointments.${period}`)}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </Header>
      {userId !== null ? (
        <VisitList key={shown} period={shown} />
      ) : (
        <Body centred>
          <NoticeCard
            icon={CalendarCheck}
            title={t('appointments.guest')}
            message={t('appointments.guestMessage')}>
            <Button label={t('common.signIn')} onPress={() => askToSignIn()} />
            <FindClinicButton kind="tinted" />
          </NoticeCard>
        </Body>
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  tabs: {flexDirection: 'row'},
  tab: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: {borderBottomColor: colors.accent},
}));
