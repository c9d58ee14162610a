import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GRID_DAYS, type GridRow} from '../../../domain/hoursGrid';
import {taiwanTime} from '../../../domain/taiwanTime';
import {AppText} from '../../components/AppText';
import {useCalendarWords} from '../../language/useCalendarWords';
import {useNow} from '../../shared/hooks/useNow';
import {themedStyles} from '../../styles/theme';

/** The table on a clinic's door, with today's column marked. A screen reader hears each row as a sentence. */
export function WeekGrid({rows}: {rows: GridRow[]}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {weekday} = useCalendarWords();
  const today = taiwanTime(useNow()).day;

  function labelOf(row: GridRow) {
    if (row.kind !== 'clock') {
      return t(
        `clinic.hours.${row.kind === 'session' ? row.session : 'allDay'}`,
      );
    }
    const span = `${row.open}–${row.close}`;
    return row.overnight ? `${span} ${t('clinic.hours.nextDay')}` : span;
  }
  const daysOf = ({days}: GridRow) =>
    days.map(day => weekday(day)).join(t('common.listSeparator')) ||
    t('clinic.hours.never');

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        <View style={styles.days}>
          {GRID_DAYS.map(day => (
            <View
              key={day}
              style={[
                styles.cell,
                day === today && [styles.today, styles.top],
              ]}>
              <AppText
                variant={day === today ? 'label' : 'note'}
                color={day === today ? 'brand' : 'quiet'}
                maxScale={1.5}>
                {weekday(day, 'weekdayInitial')}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <View role="list">
        {rows.map((row, index) => (
          <View
            key={labelOf(row)}
            accessible
            role="listitem"
            aria-label={`${labelOf(row)}: ${daysOf(row)}`}
            style={styles.row}>
            <View style={styles.label}>
              <AppText variant="note">{labelOf(row)}</AppText>
            </View>
            <View style={styles.days}>
              {GRID_DAYS.map(day => (
                <View
                  key={day}
                  style={[
                    styles.cell,
                    day === today && styles.today,
                    index === rows.length - 1 && styles.bottom,
                  ]}>
                  <View
                    style={row.days.includes(day) ? styles.open : styles.shut}
                  />
                </View>
              ))}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const CORNER = 8;

const useStyles = themedStyles(({colors, fontScale, largeType}) => {
  const mark = largeType ? 16 : 11;
  return {
    row: {flexDirection: largeType ? 'column' : 'row'},
    label: {
      width: largeType ? 'auto' : 92 * fontScale,
      justifyContent: 'center',
    },
    days: {flexGrow: 1, flexDirection: 'row'},
    cell: {
      flex: 1,
      minHeight: 31,
      alignItems: 'center',
      justifyContent: 'center',
    },
    today: {borderRadius: largeType ? CORNER : 0, backgroundColor: colors.tint},
    top: {borderTopLeftRadius: CORNER, borderTopRightRadius: CORNER},
    bottom: {borderBottomLeftRadius: CORNER, borderBottomRightRadius: CORNER},
    open: {
      width: mark,
      height: mark,
      borderRadius: mark / 2,
      backgroundColor: colors.accent,
    },
    shut: {width: mark - 3, height: 1.5, backgroundColor: colors.outline},
  };
});
