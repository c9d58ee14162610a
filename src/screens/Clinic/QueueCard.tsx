import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {QueueStatus} from '../../../domain/contract/facility';
import {localTime} from '../../../domain/localTime';
import {isQueueStale} from '../../../domain/queue';
import {taiwanTime} from '../../../domain/taiwanTime';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useCalendarWords} from '../../language/useCalendarWords';
import {dotted} from '../../language/usePlaceWords';
import {failureOf} from '../../network/failure';
import {useNow} from '../../shared/hooks/useNow';
import {themedStyles, useTheme} from '../../styles/theme';

interface Props {
  /** Undefined before the first reply. */
  queue: QueueStatus | null | undefined;
  error: unknown;
}

export function QueueCard({queue, error}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  if (queue) {
    return <Progress queue={queue} />;
  }
  const noReply = error
    ? t(`failure.${failureOf(error)}`)
    : t('common.loading');
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <AppText variant="strong">{t('clinic.queue.title')}</AppText>
        <AppText variant="note" color="quiet">
          {queue === null ? t('clinic.queue.none') : noReply}
        </AppText>
      </View>
    </Card>
  );
}

/** It ages by the phone's clock, so it turns grey even when no reply arrives. */
function Progress({queue}: {queue: QueueStatus}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {largeType} = useTheme();
  const {dayAndClock} = useCalendarWords();
  const now = useNow();
  const stale = isQueueStale(queue, now);
  const live = queue.open && !stale;

  const updated = taiwanTime(queue.updatedAt);
  const today = taiwanTime(now).date;
  const time =
    updated.date === today ? updated.clock : dayAndClock(updated, today);
  const abroad = localTime(queue.updatedAt).clock !== updated.clock;

  const number = queue.open && (
    <AppText variant="display" color={live ? 'brand' : 'quiet'}>
      {queue.nowServing}
    </AppText>
  );
  return (
    <Card accessible role="status" style={[styles.card, stale && styles.stale]}>
      <View style={styles.words}>
        <AppText variant="strong" color={stale ? 'quiet' : 'text'}>
          {queue.open
            ? dotted(
                t(`facility.session.${queue.session}`),
                t('clinic.queue.nowServing'),
              )
            : t('clinic.queue.closed')}
        </AppText>
        {largeType && number}
        <View style={styles.updated}>
          <View style={[styles.dot, live && styles.liveDot]} />
          <AppText variant="note" color="quiet">
            {dotted(
              t('clinic.queue.updated', {time}),
              abroad && t('calendar.taiwanTime'),
            )}
          </AppText>
        </View>
        {stale && (
          <AppText variant="label" color="quiet">
            {t('clinic.queue.stale')}
          </AppText>
        )}
      </View>
      {!largeType && number}
    </Card>
  );
}

const useStyles = themedStyles(({colors, largeType}) => ({
  card: largeType
    ? {gap: 2}
    : {minHeight: 76, flexDirection: 'row', alignItems: 'center'},
  stale: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  words: largeType ? {} : {flex: 1},
  updated: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 9, height: 9, borderRadius: 5, backgroundColor: colors.outline},
  liveDot: {backgroundColor: colors.green},
}));
