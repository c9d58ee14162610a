import {memo} from 'react';
import type {SearchFilters, SearchHit} from '../../../domain/contract/search';
import {formatDistance} from '../../../domain/distance';
import {highlight} from '../../../domain/search/highlight';
import {AppText} from '../../components/AppText';
import {FacilityRow} from '../../components/facility/FacilityRow';
import {Highlighted} from '../../components/facility/Highlighted';
import {StatusTags} from '../../components/facility/StatusTags';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {useWhereWords} from '../../language/useWhereWords';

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
  const words = usePlaceWords();
  const {street, distanceKm} = hit;
  const phone = words.phone(hit);
  const where = useWhereWords()(hit, {
    region: true,
    street: isAskedFor(street ?? '', q),
  });

  return (
    <FacilityRow
      facility={hit}
      query={q}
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
      <StatusTags facility={hit} queue={hit.queue} emergency={emergency} />
    </FacilityRow>
  );
});
