import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Droplet from 'lucide-react-native/icons/droplet';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {pinnedIds} from '../../../domain/favourites';
import {nextRing} from '../../../domain/reminders/times';
import {RowsCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useFavourites} from '../../network/favourites/useFavourites';
import {useMembers} from '../../network/members/useMembers';
import {useReminders} from '../../network/reminders/useReminders';
import {useWaterToday} from '../../network/water/useWaterToday';
import {ROUTES} from '../../routes/names';
import {useNow} from '../../shared/hooks/useNow';

/** A row says what it is for until it has a figure. Its own screen tells of any failure. */
export function PersonalRows() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const favourites = useFavourites().data ?? [];
  const reminders = useReminders().data ?? [];
  const now = useNow();
  const on = reminders.filter(reminder => nextRing(reminder, now)).length;
  const others = (useMembers().data ?? []).filter(({isSelf}) => !isSelf).length;
  const water = useWaterToday().data;

  return (
    <RowsCard>
      <ListRow
        icon={Star}
        tone="amber"
        title={t('me.favourites')}
        note={
          favourites.length > 0
            ? t('me.favouritesFigure', {
                total: favourites.length,
                pinned: pinnedIds(favourites).length,
              })
            : t('signIn.benefit.favourites')
        }
        onPress={() => navigate(ROUTES.Favourites)}
      />
      <ListRow
        icon={Bell}
        tone="blue"
        title={t('me.reminders')}
        note={
          on > 0 ? t('me.remindersFigure', {on}) : t('signIn.benefit.reminders')
        }
        onPress={() => navigate(ROUTES.Reminders)}
      />
      <ListRow
        icon={Droplet}
        title={t('me.diary')}
        note={
          water
            ? t('me.diaryFigure', {ml: water.totalMl})
            : t('signIn.benefit.water')
        }
        onPress={() => navigate(ROUTES.Diary)}
      />
      <ListRow
        icon={Users}
        title={t('me.family')}
        note={others > 0 ? t('me.familyFigure', {others}) : t('me.familyNote')}
        onPress={() => navigate(ROUTES.Family)}
      />
    </RowsCard>
  );
}
