import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Profile} from '../../../domain/contract/account';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {PROVIDER_NAMES, providerOf} from '../../network/account/providerOf';
import {useRegion} from '../../shared/redux/hooks';
import {themedStyles, useTheme} from '../../styles/theme';

export function ProfileCard({profile}: {profile: Profile}) {
  const {t} = useTranslation();
  const {largeType} = useTheme();
  const styles = useStyles();
  const region = usePlaceWords().shortRegion(useRegion());
  const provider = providerOf(profile);
  const signedIn =
    provider && t('me.signedInWith', {provider: PROVIDER_NAMES[provider]});
  const name = profile.displayName || t('me.unnamed');
  return (
    <Card style={styles.card}>
      {!largeType && (
        <View aria-hidden style={styles.avatar}>
          <AppText variant="figure" color="onBrand" maxScale={1}>
            {[...name][0]}
          </AppText>
        </View>
      )}
      <View style={styles.words}>
        <AppText variant="title">{name}</AppText>
        <AppText variant="note" color="quiet">
          {largeType && signedIn
            ? `${signedIn}\n${region}`
            : dotted(signedIn, region)}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {flexDirection: 'row', alignItems: 'center'},
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.brand,
  },
  words: {flex: 1},
}));
