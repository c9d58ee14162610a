import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {hoursGrid} from '../../../domain/hoursGrid';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {useCalendarWords} from '../../language/useCalendarWords';
import type {KnownFacility} from '../../network/facilities/useFacilityPage';
import {RADIUS, themedStyles} from '../../styles/theme';
import {WeekGrid} from './WeekGrid';

export function HoursCard({facility}: {facility: KnownFacility}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {format} = useCalendarWords();
  const {type, usualWeekNote, usualWeekDate} = facility;
  const rows = hoursGrid(facility);
  const usual = rows[0]?.kind === 'session';
  const date = usualWeekDate ? format(usualWeekDate, 'date') : null;
  // The note belongs to the public data, which staff's own hours replace.
  const note = facility.hours.length === 0 && usualWeekNote;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="strong">
          {t(`clinic.hours.title.${type}`)}
        </AppText>
        {usual && date !== null && (
          <AppText variant="note" color="quiet">
            {t('clinic.hours.published', {date})}
          </AppText>
        )}
      </View>
      {rows.length > 0 && <WeekGrid rows={rows} />}
      {(usual || rows.length === 0) && (
        <AppText variant="note" color="quiet">
          {t(usual ? 'clinic.hours.usual' : 'clinic.hours.unknown')}
        </AppText>
      )}
      {note ? (
        <View style={styles.note}>
          <AppText variant="caption" color="quiet">
            {date
              ? t('clinic.hours.datedNote', {date})
              : t('clinic.hours.note')}
          </AppText>
          <AppText variant="note" selectable>
            {note}
          </AppText>
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {gap: 8},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  note: {
    gap: 2,
    padding: 10,
    borderRadius: RADIUS,
    backgroundColor: colors.page,
  },
}));
