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

/** A row has its figure once that is known. Its own screen tells of any failure. */
export function PersonalRows() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const favourites = useFavourites().data;
  const reminders = useReminders().data;
  const now = useNow();
  const members = useMembers().data;
  const water = useWaterToday().data;

  return (
    <RowsCard>
      <ListRow
        icon={Star}
        tone="amber"
        title={t('me.favourites')}
        value={
          favourites &&
          t('me.favouritesFigure', {
            total: favourites.length,
            pinned: pinnedIds(favourites).length,
          })
        }
        onPress={() => navigate(ROUTES.Favourites)}
      />
      <ListRow
        icon={Bell}
        tone="blue"
        title={t('me.reminders')}
        value={
          reminders &&
          t('me.remindersFigure', {
            on: reminders.filter(reminder => nextRing(reminder, now)).length,
          })
        }
        onPress={() => navigate(ROUTES.Reminders)}
      />
      <ListRow
        icon={Droplet}
        title={t('me.diary')}
        value={water && t('me.diaryFigure', {ml: water.totalMl})}
        onPress={() => navigate(ROUTES.Diary)}
      />
      <ListRow
        icon={Users}
        title={t('me.family')}
        value={members && t('me.familyFigure', {others: members.length - 1})}
        onPress={() => navigate(ROUTES.Family)}
      />
    </RowsCard>
  );
}
