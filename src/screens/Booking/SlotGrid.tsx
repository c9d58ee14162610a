import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {placesLeft} from '../../../domain/booking/slotDays';
import type {Slot} from '../../../domain/contract/appointment';
import {sessionOfSlot, SESSIONS, taiwanTime} from '../../../domain/taiwanTime';
import {Section} from '../../components/Section';
import {themedStyles} from '../../styles/theme';
import {ChoiceTile} from './ChoiceTile';

interface Props {
  slots: Slot[];
  chosenId?: string;
  onChoose(id: string): void;
}

/** One day's slots, by session. */
export function SlotGrid({slots, chosenId, onChoose}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();

  return SESSIONS.map(session => {
    const ofSession = slots.filter(
      ({start}) => sessionOfSlot(start) === session,
    );
    const title = t(`facility.session.${session}`);
    return (
      ofSession.length > 0 && (
        <Section key={session} title={title}>
          <View role="radiogroup" aria-label={title} style={styles.grid}>
            {ofSession.map(slot => {
              const places = placesLeft(slot);
              return (
                <View key={slot.id} style={styles.cell}>
                  <ChoiceTile
                    title={taiwanTime(slot.start).clock}
                    note={
                      places > 0
                        ? t('booking.left', {places})
                        : t('booking.full')
                    }
                    selected={slot.id === chosenId}
                    disabled={places <= 0}
                    onPress={() => onChoose(slot.id)}
                  />
                </View>
              );
            })}
          </View>
        </Section>
      )
    );
  });
}

const useStyles = themedStyles(({largeType}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -4},
  cell: {width: largeType ? '50%' : '33.33%', padding: 4},
}));
