import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {localTime} from '../../../domain/localTime';
import {AppText} from '../../components/AppText';
import {TextButton} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {useCalendarWords} from '../../language/useCalendarWords';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import type {usePhoneBook} from '../../network/phoneBook/usePhoneBook';
import {useNow} from '../../shared/hooks/useNow';
import {useRegion} from '../../shared/redux/hooks';
import {useOnline} from '../../shared/services';
import {GUTTER, themedStyles} from '../../styles/theme';
import {INDEX_WIDTH} from './SideIndex';

const MARKS = {
  absent: {icon: CloudDownload, color: 'quiet'},
  saved: {icon: CircleCheck, color: 'green'},
  unsaved: {icon: CloudAlert, color: 'amber'},
} as const;

interface Props {
  phoneBook: ReturnType<typeof usePhoneBook>;
  count: number;
}

/** How many places are listed, whether the book works offline, and how old it is. */
export function BookStatus({phoneBook, count}: Props) {
  const {book, saved, checkedAt, error, refetch} = phoneBook;
  const {t} = useTranslation();
  const styles = useStyles();
  const {format} = useCalendarWords();
  const region = usePlaceWords().shortRegion(useRegion());
  const today = localTime(useNow()).date;
  const refreshFailed = useOnline() && Boolean(book && error);
  const keeping = saved ? 'saved' : 'unsaved';

  const updatedOn = (date: string) =>
    date === today
      ? t('phoneBook.status.today')
      : t('phoneBook.status.earlier', {date: format(date, 'date')});

  const text = book
    ? dotted(
        count === 1
          ? t('phoneBook.status.onePlace')
          : t('phoneBook.status.places', {number: count.toLocaleString('en')}),
        t(`phoneBook.status.${keeping}`),
        checkedAt !== undefined && updatedOn(localTime(checkedAt).date),
        refreshFailed && t('phoneBook.status.notRefreshed'),
      )
    : t(`phoneBook.status.${error ? 'absent' : 'loading'}`, {region});

  return (
    <View style={styles.status}>
      <Icon size={15} {...MARKS[book ? keeping : 'absent']} />
      <AppText variant="note" color="quiet" maxScale={1.4} style={styles.words}>
        {text}
      </AppText>
      {refreshFailed && (
        <TextButton label={t('common.retry')} onPress={() => refetch()} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: GUTTER,
    paddingRight: INDEX_WIDTH,
    paddingTop: 4,
    paddingBottom: 10,
    backgroundColor: colors.card,
  },
  words: {flex: 1},
}));
