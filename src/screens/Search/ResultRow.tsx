import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import type {SearchFilters, SearchHit} from '../../../domain/contract/search';
import {formatDistance} from '../../../domain/distance';
import {highlight} from '../../../domain/search/highlight';
import {AppText} from '../../components/AppText';
import {FacilityRow} from '../../components/facility/FacilityRow';
import {Highlighted} from '../../components/facility/Highlighted';
import {LiveTags} from '../../components/facility/LiveTags';
import {OpenStatusText} from '../../components/facility/OpenStatusText';
import {Tag} from '../../components/Tag';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';

/** Fewer characters of a street or a number match by chance. */
const TELLING = 3;

const isAskedFor = (text: string, query: string) =>
  highlight(text, query).some(
    part => part.matched && part.text.length >= TELLING,
  );

interface Props {
  hit: SearchHit;
  filters: SearchFilters;
}

/** The street and the number are shown only when they are why the place was found. */
export const ResultRow = memo(function Result({
  hit,
  filters: {q = '', emergency},
}: Props) {
  const {t} = useTranslation();
  const words = usePlaceWords();
  const {regionCode, district, street, distanceKm} = hit;
  const phone = words.phone(hit);
  const areas = [
    words.shortRegion(regionCode),
    district && words.district(regionCode, district),
    street && isAskedFor(street, q) && street,
  ].filter(Boolean);
  const where = words.english ? areas.reverse().join(', ') : areas.join('');

  return (
    <FacilityRow
      facility={hit}
      name={<Highlighted text={hit.displayName} query={q} />}
      detail={
        <>
          <Highlighted
            text={dotted(words.kind(hit), where)}
            query={q}
            shortest={2}
          />
          {distanceKm !== null &&
            ` · ${formatDistance(distanceKm).replace(' ', '\u00a0')}`}
        </>
      }>
      {hit.phone !== null && isAskedFor(phone, q) && (
        <AppText variant="note">
          <Highlighted text={phone} query={q} shortest={TELLING} />
        </AppText>
      )}
      {/* Outpatient hours would turn away someone who needs the emergency room. */}
      {!emergency && <OpenStatusText facility={hit} />}
      {hit.hasEmergencyRoom && !hit.psychiatric && (
        <Tag tone="amber" label={t('facility.emergencyRoom')} />
      )}
      {!emergency && (
        <LiveTags queue={hit.queue} bookingEnabled={hit.bookingEnabled} />
      )}
    </FacilityRow>
  );
});
