import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import type {WaterDay} from '../../../domain/water/progress';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useCalendarWords} from '../../language/useCalendarWords';
import {themedStyles, useTheme} from '../../styles/theme';

const TALLEST_BAR = 112;
const DAY_LABEL = 24;

interface Props {
  days: WaterDay[];
  goalMl: number;
}

/** Seven bars against the goal. At large type they lie on their sides, to leave room for the figures. */
export function HistoryChart({days, goalMl}: Props) {
  const {t} = useTranslation();
  const {colors, largeType} = useTheme();
  const styles = useStyles();
  const calendar = useCalendarWords();

  const most = Math.max(goalMl, ...days.map(({totalMl}) => totalMl));
  const bars = days.map(({date, totalMl: ml}, index) => {
    const isToday = index === days.length - 1;
    const day = isToday
      ? t('calendar.today')
      : calendar.format(date, largeType ? 'weekday' : 'weekdayInitial');
    return {
      date,
      ml,
      color: ml >= goalMl ? colors.accent : colors.accentSoft,
      spoken: {
        accessible: true,
        role: 'img',
        'aria-label': t('water.history.bar', {
          day: calendar.format(date, 'longDay'),
          ml,
        }),
      } as const,
      label: (
        <AppText
          variant={largeType ? 'note' : 'caption'}
          color={isToday ? 'brand' : 'quiet'}>
          {day}
        </AppText>
      ),
    };
  });
  const dashes = {stroke: colors.outline, strokeDasharray: '4 3'};

  return (
    <Card>
      <View style={styles.spread}>
        <AppText role="heading" variant="strong">
          {t('water.history.title')}
        </AppText>
        <AppText variant="note" color="quiet">
          {t('water.history.legend')}
        </AppText>
      </View>
      {largeType ? (
        bars.map(({date, ml, color, spoken, label}) => (
          <View key={date} {...spoken}>
            <View style={styles.spread}>
              {label}
              <AppText variant="note">{ml} ml</AppText>
            </View>
            <View
              style={[
                styles.lyingBar,
                {width: `${(100 * ml) / most}%`, backgroundColor: color},
              ]}
            />
            <Svg
              width={2}
              height={22}
              style={[styles.goalMark, {left: `${(100 * goalMl) / most}%`}]}>
              <Line x1={1} x2={1} y1={0} y2={22} {...dashes} />
            </Svg>
          </View>
        ))
      ) : (
        <View style={styles.columns}>
          <Svg
            width="100%"
            height={2}
            style={[
              styles.goalMark,
              {bottom: DAY_LABEL + (TALLEST_BAR * goalMl) / most},
            ]}>
            <Line x1={0} x2="100%" y1={1} y2={1} {...dashes} />
          </Svg>
          {bars.map(({date, ml, color, spoken, label}) => (
            <View key={date} {...spoken} style={styles.column}>
              <AppText
                variant="caption"
                color="quiet"
                maxScale={1}
                style={styles.figure}>
                {ml}
              </AppText>
              <View
                style={[
                  styles.bar,
                  {height: (TALLEST_BAR * ml) / most, backgroundColor: color},
                ]}
              />
              <View style={styles.day}>{label}</View>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({colors}) => ({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: TALLEST_BAR + DAY_LABEL + 19,
  },
  column: {flexGrow: 1, alignItems: 'center'},
  figure: {
    marginBottom: 2,
    paddingHorizontal: 3,
    fontWeight: '400',
    backgroundColor: colors.card,
  },
  bar: {width: 28, minHeight: 3, marginHorizontal: 3, borderRadius: 6},
  day: {height: DAY_LABEL, justifyContent: 'flex-end'},
  lyingBar: {height: 14, minWidth: 3, marginVertical: 4, borderRadius: 6},
  goalMark: {position: 'absolute', bottom: 0},
}));
