import {useNavigation} from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {defaultGoalMl} from '../../../domain/water/goal';
import {percentOfGoal} from '../../../domain/water/progress';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ProgressRing} from '../../components/ProgressRing';
import {FailureRow} from '../../components/states/Failure';
import {SkeletonRows} from '../../components/states/Loading';
import {Touchable} from '../../components/Touchable';
import {useLogWater} from '../../network/water/useLogWater';
import {useWaterToday} from '../../network/water/useWaterToday';
import {ROUTES} from '../../routes/names';
import {useToast} from '../../shared/messages/toasts';
import {useDeviceDispatch, useDeviceState} from '../../shared/redux/hooks';
import {intentCleared} from '../../shared/redux/intent';
import {useAskToSignIn} from '../../shared/session/useAskToSignIn';
import {useSession} from '../../shared/session/useSession';
import {themedStyles, useTheme} from '../../styles/theme';
import {useRefreshHome} from './useRefreshHome';

const GLASS_ML = 250;
const HEIGHT = 92;

/** With the button below the figures. */
const stackedHeight = (fontScale: number) => 67 + 64 * fontScale;

export function WaterCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {userId} = useSession();
  const {fontScale, largeType} = useTheme();
  const refresh = useRefreshHome();
  const {data, error} = useWaterToday();
  const drink = useDrink(data?.self.id);

  if (userId && !data) {
    return error ? (
      <Card style={styles.failed}>
        <AppText variant="note" color="quiet">
          {t('home.water')}
        </AppText>
        <FailureRow error={error} onRetry={refresh} />
      </Card>
    ) : (
      <SkeletonRows
        count={1}
        height={largeType ? stackedHeight(fontScale) : HEIGHT}
      />
    );
  }

  const totalMl = data?.totalMl ?? 0;
  const goalMl = data?.self.goalMl ?? defaultGoalMl(null);
  const percent = percentOfGoal(totalMl, goalMl);
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t('water.title')}
        style={styles.progress}
        onPress={() => navigation.navigate(ROUTES.Diary)}>
        {!largeType && (
          <ProgressRing percent={percent} size={60} thickness={7}>
            <Icon icon={Droplet} size={20} color="accent" fill="accent" />
          </ProgressRing>
        )}
        <View style={styles.words}>
          <AppText variant="note" color="quiet">
            {t('water.today', {percent})}
          </AppText>
          <AppText variant="figure">
            {totalMl}{' '}
            <AppText variant="note" color="quiet">
              {t('water.ofGoal', {ml: goalMl})}
            </AppText>
          </AppText>
          {error && (
            <AppText variant="caption" color="amber">
              {t('water.notSynced')}
            </AppText>
          )}
        </View>
      </Touchable>
      <Button
        kind="tinted"
        label={`+${GLASS_ML}`}
        aria-label={t('water.add', {ml: GLASS_ML})}
        onPress={() => drink(GLASS_ML)}
      />
    </Card>
  );
}

/** Logs for the owner, with an undo. A guest's glass is logged once they have signed in. */
function useDrink(selfId: string | undefined) {
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useDeviceDispatch();
  const askToSignIn = useAskToSignIn();
  const {log, undo} = useLogWater();

  const drink = (ml: number) => {
    if (!selfId) {
      return askToSignIn({kind: 'water', ml});
    }
    const id = log(selfId, ml);
    toast({
      text: t('water.added', {ml}),
      action: {label: t('common.undo'), onPress: () => undo(id)},
    });
  };

  const heldMl = useDeviceState(({intent}) =>
    intent?.kind === 'water' ? intent.ml : null,
  );
  const drinkHeld = useEffectEvent(drink);
  useEffect(() => {
    if (heldMl && selfId) {
      dispatch(intentCleared());
      drinkHeld(heldMl);
    }
  }, [heldMl, selfId, dispatch]);

  return drink;
}

const useStyles = themedStyles(({largeType}) => ({
  card: largeType
    ? {}
    : {
        minHeight: HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingVertical: 8,
      },
  failed: {gap: 0, paddingTop: 10, paddingBottom: 0},
  progress: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  words: {flex: 1},
}));
