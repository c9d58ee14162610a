import {useTranslation} from 'react-i18next';
import {NHI_SOURCE} from '../../../domain/contract/facility';
import {taiwanTime} from '../../../domain/taiwanTime';
import {AppText} from '../../components/AppText';
import {useCalendarWords} from '../../language/useCalendarWords';
import {dotted} from '../../language/usePlaceWords';
import type {KnownFacility} from '../../network/facilities/useFacilityPage';

export function SourceNote({
  facility: {source, sourceDate, updatedAt},
}: {
  facility: KnownFacility;
}) {
  const {t} = useTranslation();
  const {format} = useCalendarWords();
  if (!source || !updatedAt) {
    return null;
  }
  const unbroken = (day: string) =>
    format(day, 'date').replaceAll(' ', '\u00a0');
  // The day that we stored a record says nothing of its age, so it is worded as such.
  const date = sourceDate
    ? unbroken(sourceDate)
    : t('clinic.source.stored', {
        date: unbroken(taiwanTime(updatedAt).date),
      });
  return (
    <AppText variant="note" color="quiet" centred>
      {dotted(
        t('clinic.source.line', {
          source: source === NHI_SOURCE ? t('clinic.source.nhi') : source,
        }),
        date,
      )}
    </AppText>
  );
}
