import {faApple} from '@fortawesome/free-brands-svg-icons/faApple';
import {faLine} from '@fortawesome/free-brands-svg-icons/faLine';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import type {Provider} from '../../../domain/contract/account';
import {AppText} from '../../components/AppText';
import {Touchable, type TouchableProps} from '../../components/Touchable';
import {PROVIDER_NAMES} from '../../network/account/providerOf';
import {RADIUS} from '../../styles/theme';

const MARK = 24;

const glyph = ({icon: [width, height, , , path]}: typeof faApple) => (
  <Svg width={MARK} height={MARK} viewBox={`0 0 ${width} ${height}`}>
    <Path d={String(path)} fill="#FFFFFF" />
  </Svg>
);

const googleMark = (
  <Svg width={MARK} height={MARK} viewBox="-12 -12 24 24">
    <G fill="none" strokeWidth={4}>
      <Path d="M5.5 -5.8A8 8 0 0 0-7.2-3.5" stroke="#EA4335" />
      <Path d="M-7.2-3.5a8 8 0 0 0 0 7" stroke="#FBBC05" />
      <Path d="M-7.2 3.5A8 8 0 0 0 5.1 6.2" stroke="#34A853" />
      <Path d="M5.1 6.2A8 8 0 0 0 8 .2H0" stroke="#4285F4" />
    </G>
  </Svg>
);

// Each provider's own colours, in light and dark. LINE's green is deepened until white text reads on it.
const LOOKS = {
  line: {
    ground: '#048539',
    edge: '#048539',
    ink: '#FFFFFF',
    mark: glyph(faLine),
  },
  google: {
    ground: '#FFFFFF',
    edge: '#747775',
    ink: '#1F1F1F',
    mark: googleMark,
  },
  apple: {
    ground: '#000000',
    edge: '#747775',
    ink: '#FFFFFF',
    mark: glyph(faApple),
  },
};

interface Props extends TouchableProps {
  provider: Provider;
  busy: boolean;
}

export function ProviderButton({provider, busy, ...props}: Props) {
  const {t} = useTranslation();
  const {ground, edge, ink, mark} = LOOKS[provider];
  return (
    <Touchable
      aria-busy={busy}
      style={[styles.button, {backgroundColor: ground, borderColor: edge}]}
      {...props}>
      <View aria-hidden>{busy ? <ActivityIndicator color={ink} /> : mark}</View>
      <AppText variant="strong" centred maxScale={1.5} style={{color: ink}}>
        {t('signIn.continueWith', {provider: PROVIDER_NAMES[provider]})}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
});
