import Bell from 'lucide-react-native/icons/bell';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, View} from 'react-native';
import type {Reminder} from '../../../domain/contract/reminder';
import {AppText} from '../../components/AppText';
import {CARD_PADDING, Divider} from '../../components/Card';
import {NoticeCard} from '../../components/NoticeCard';
import {Body} from '../../components/Screen';
import {SavedDataBanner} from '../../components/states/Failure';
import {usePullToRefresh} from '../../shared/hooks/usePullToRefresh';
import {GUTTER, RADIUS, themedStyles} from '../../styles/theme';
import {PermissionBanner} from './PermissionBanner';
import {ReminderRow} from './ReminderRow';
import {useGroups} from './useGroups';

const GROUPS = ['missed', 'upcoming', 'off'] as const;

interface Props {
  reminders: Reminder[];
  error: unknown;
  refetch(): Promise<unknown>;
  foot: ReactElement | null;
}

export function ReminderList({reminders, error, refetch, foot}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const pull = usePullToRefresh(refetch);
  const groups = useGroups(reminders);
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
        {foot}
      </Body>
    );
  }
  return (
    <SectionList
      {...pull}
      sections={GROUPS.map(key => ({key, data: groups[key]})).filter(
        ({data}) => data.length > 0,
      )}
      keyExtractor={({reminder}) => reminder.id}
      initialNumToRender={16}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.list}
      ListHeaderComponentStyle={styles.banners}
      ListHeaderComponent={
        <>
          {savedDataBanner}
          <PermissionBanner />
        </>
      }
      ListFooterComponentStyle={styles.foot}
      ListFooterComponent={foot}
      renderSectionHeader={({section}) => (
        <AppText role="heading" variant="title" style={styles.heading}>
          {t(`reminders.group.${section.key}`)}
        </AppText>
      )}
      renderItem={({item, index, section}) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === section.data.length - 1 && styles.last,
          ]}>
          {index > 0 && <Divider />}
          <ReminderRow {...item} />
        </View>
      )}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  list: {paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 24},
  banners: {gap: 10},
  foot: {marginTop: 10},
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
