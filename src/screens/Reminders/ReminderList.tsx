import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Reminder} from '../../../domain/contract/reminder';
import type {Listed} from '../../../domain/reminders/groups';
import {AppText} from '../../components/AppText';
import {CARD_PADDING, Divider} from '../../components/Card';
import {LongList} from '../../components/LongList';
import {NoticeCard} from '../../components/NoticeCard';
import {Body} from '../../components/Screen';
import {SavedDataBanner} from '../../components/states/Failure';
import {usePullToRefresh} from '../../shared/hooks/usePullToRefresh';
import {GUTTER, RADIUS, themedStyles} from '../../styles/theme';
import {PermissionBanner} from './PermissionBanner';
import {ReminderRow} from './ReminderRow';
import {useGroups} from './useGroups';
import {useSwitches} from './useSwitches';

const GROUPS = ['missed', 'upcoming', 'off'] as const;

/** A group's heading, or one of its reminders. */
type Line = (typeof GROUPS)[number] | Listed;

const isRow = (line?: Line) => typeof line === 'object';

interface Props {
  reminders: Reminder[];
  error: unknown;
  refetch(): Promise<unknown>;
}

export function ReminderList({reminders, error, refetch}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const pull = usePullToRefresh(refetch);
  const groups = useGroups(reminders);
  const switches = useSwitches();
  const lines = GROUPS.flatMap((group): Line[] =>
    groups[group].length > 0 ? [group, ...groups[group]] : [],
  );
  const savedDataBanner = <SavedDataBanner error={error} onRetry={refetch} />;

  if (reminders.length === 0) {
    return (
      <Body centred onRefresh={refetch}>
        {savedDataBanner}
        <NoticeCard
          icon={Bell}
          title={t('reminders.empty.title')}
          message={t('reminders.empty.message')}
        />
      </Body>
    );
  }
  return (
    <LongList
      {...pull}
      data={lines}
      keyExtractor={line => (isRow(line) ? line.reminder.id : line)}
      getItemType={line => (isRow(line) ? 'row' : 'heading')}
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.list}
      ListHeaderComponentStyle={styles.banners}
      ListHeaderComponent={
        <>
          {savedDataBanner}
          <PermissionBanner />
        </>
      }
      renderItem={({item, index}) =>
        isRow(item) ? (
          <View
            style={[
              styles.row,
              !isRow(lines[index - 1]) && styles.first,
              !isRow(lines[index + 1]) && styles.last,
            ]}>
            {isRow(lines[index - 1]) && <Divider />}
            <ReminderRow
              {...item}
              on={switches.saving[item.reminder.id] ?? item.next !== null}
              onTurn={on => switches.turn(item.reminder, on)}
            />
          </View>
        ) : (
          <AppText role="heading" variant="title" style={styles.heading}>
            {t(`reminders.group.${item}`)}
          </AppText>
        )
      }
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  list: {paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 24},
  banners: {gap: 10},
  heading: {paddingVertical: 10},
  row: {paddingHorizontal: CARD_PADDING, backgroundColor: colors.card},
  first: {borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS},
  last: {
    marginBottom: 6,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
    boxShadow: `0 3px 3px -1px ${colors.shadow}`,
  },
}));
