import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {hasPlace, type SlotDay} from '../../../domain/booking/slotDays';
import {keepsTaiwanTime} from '../../../domain/taiwanTime';
import {Section} from '../../components/Section';
import {useCalendarWords} from '../../language/useCalendarWords';
import {dotted} from '../../language/usePlaceWords';
import {GUTTER} from '../../styles/theme';
import {ChoiceTile} from './ChoiceTile';

interface Props {
  /** Today comes first. */
  days: SlotDay[];
  chosen: string;
  onChoose(date: string): void;
}

export function DateStrip({days, chosen, onChoose}: Props) {
  const {t} = useTranslation();
  const calendar = useCalendarWords();

  return (
    <Section
      title={calendar.format(chosen, 'month')}
      note={keepsTaiwanTime(chosen) ? undefined : t('calendar.taiwanTime')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t('booking.date')}
        style={styles.strip}
        contentContainerStyle={styles.dates}>
        {days.map((day, index) => {
          const lack = hasPlace(day)
            ? null
            : t(day.slots.length > 0 ? 'booking.full' : 'booking.noSlots');
          return (
            <ChoiceTile
              key={day.date}
              title={String(Number(day.date.slice(-2)))}
              note={
                lack ??
                (index === 0
                  ? t('calendar.today')
                  : calendar.format(day.date, 'weekday'))
              }
              aria-label={dotted(calendar.format(day.date, 'longDay'), lack)}
              selected={day.date === chosen}
              disabled={lack !== null}
              onPress={() => onChoose(day.date)}
            />
          );
        })}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: {marginHorizontal: -GUTTER},
  dates: {gap: 8, paddingHorizontal: GUTTER},
});
