import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Droplet from 'lucide-react-native/icons/droplet';
import KeyRound from 'lucide-react-native/icons/key-round';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PROVIDERS} from '../../../domain/contract/account';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {RowsCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Logo} from '../../components/Logo';
import {Body, Screen} from '../../components/Screen';
import {SaveFailure} from '../../components/states/Failure';
import {useServices} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {ProviderButton} from './ProviderButton';
import {useSignInFlow} from './useSignInFlow';

const BENEFITS = [
  ['favourites', Star],
  ['booking', CalendarCheck],
  ['reminders', Bell],
  ['water', Droplet],
] as const;

export function SignInScreen() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {identityProviders} = useServices();
  const {expired} = useSession();
  const {signIn, stayGuest} = useSignInFlow();
  const providers = PROVIDERS.filter(provider => identityProviders[provider]);

  return (
    <Screen>
      <Body
        centred
        style={{marginTop: insets.top}}
        contentContainerStyle={styles.body}>
        <View style={styles.brand}>
          <Logo size={84} />
          <AppText role="heading" variant="figure">
            {t('common.appName')}
          </AppText>
          <AppText color="quiet" centred>
            {t('signIn.slogan')}
          </AppText>
        </View>
        <RowsCard style={styles.benefits}>
          {BENEFITS.map(([benefit, icon]) => (
            <View key={benefit} style={styles.benefit}>
              <Icon icon={icon} size={20} />
              <AppText>{t(`signIn.benefit.${benefit}`)}</AppText>
            </View>
          ))}
        </RowsCard>
        {expired && !signIn.error && (
          <Banner icon={KeyRound} message={t('failure.unauthorized')} />
        )}
        {providers.length === 0 && (
          <Banner icon={KeyRound} message={t('signIn.unavailable')} />
        )}
        <SaveFailure error={signIn.error} />
        {providers.map(provider => (
          <ProviderButton
            key={provider}
            provider={provider}
            busy={signIn.isPending && signIn.variables === provider}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(provider)}
          />
        ))}
        <Button kind="plain" label={t('signIn.asGuest')} onPress={stayGuest} />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {paddingHorizontal: 24, paddingTop: 24, gap: 10},
  brand: {alignItems: 'center', gap: 8},
  benefits: {marginVertical: 22},
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
  },
});
