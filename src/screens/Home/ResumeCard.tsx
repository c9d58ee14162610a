import {CommonActions, useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {useFavourites} from '../../network/favourites/useFavourites';
import {useStar} from '../../network/favourites/useStar';
import {useDeviceDispatch, useDeviceState} from '../../shared/redux/hooks';
import {intentCleared} from '../../shared/redux/intent';
import {useSession} from '../../shared/session/useSession';

/** After Sign-in: carries out a guest's star, or offers the screen they were on their way to. */
export function ResumeCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDeviceDispatch();
  const {userId} = useSession();
  const intent = useDeviceState(state => (userId ? state.intent : null));
  const {isPending} = useFavourites();
  const star = useEffectEvent(useStar());

  useEffect(() => {
    if (intent?.kind === 'favourite' && !isPending) {
      dispatch(intentCleared());
      star(intent.facility);
    }
  }, [intent, isPending, dispatch]);

  if (intent?.kind !== 'open') {
    return null;
  }
  const resume = () => {
    dispatch(intentCleared());
    navigation.dispatch(CommonActions.navigate(intent.route, intent.params));
  };
  return (
    <Card style={styles.card}>
      <Button
        label={t(`home.resume.${intent.route}`)}
        style={styles.button}
        onPress={resume}
      />
      <IconButton
        icon={X}
        color="quiet"
        label={t('common.close')}
        onPress={() => dispatch(intentCleared())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 4},
  button: {flex: 1},
});
