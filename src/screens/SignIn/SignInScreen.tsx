import KeyRound from 'lucide-react-native/icons/key-round';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PROVIDERS} from '../../../domain/contract/account';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Logo} from '../../components/Logo';
import {Body, Screen} from '../../components/Screen';
import {SaveFailure} from '../../components/states/Failure';
import {useServices} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {useTheme} from '../../styles/theme';
import {Benefits} from './Benefits';
import {ProviderButton} from './ProviderButton';
import {useSignInFlow} from './useSignInFlow';

/** What the whole screen takes at ordinary type. */
const FULL_HEIGHT = 700;

export function SignInScreen() {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {identityProviders} = useServices();
  const {expired} = useSession();
  const {signIn, stayGuest} = useSignInFlow();
  const providers = PROVIDERS.filter(provider => identityProviders[provider]);
  const {largeType} = useTheme();
  const {height} = useWindowDimensions();
  // The benefits must not push the buttons out of sight.
  const cramped = largeType || height < FULL_HEIGHT;

  return (
    <Screen>
      <Body
        centred
        style={{marginTop: insets.top}}
        contentContainerStyle={styles.body}>
        <View style={styles.brand}>
          <Logo size={cramped ? 56 : 84} />
          <AppText role="heading" variant="figure">
            {t('common.appName')}
          </AppText>
          <AppText color="quiet" centred maxScale={1.5}>
            {t('signIn.slogan')}
          </AppText>
        </View>
        {!cramped && <Benefits />}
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
        {cramped && <Benefits />}
        <IconButton
          icon={X}
          color="quiet"
          label={t('common.close')}
          style={styles.close}
          onPress={stayGuest}
        />
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {paddingHorizontal: 24, paddingTop: 24, gap: 10},
  brand: {alignItems: 'center', gap: 8, marginBottom: 22},
  close: {position: 'absolute', top: 8, left: 6},
});
