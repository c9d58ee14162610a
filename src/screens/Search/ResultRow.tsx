import {memo} from 'react';
import type {SearchHit} from '../../../domain/contract/search';
import {formatDistance} from '../../../domain/distance';
import type {RegionCode} from '../../../domain/regions';
import {AppText} from '../../components/AppText';
import {FacilityRow} from '../../components/facility/FacilityRow';
import {Highlighted} from '../../components/facility/Highlighted';
import {StatusTags} from '../../components/facility/StatusTags';
import {dotted, usePlaceWords} from '../../language/usePlaceWords';
import {useWhereWords} from '../../language/useWhereWords';
import {isAskedFor} from './isAskedFor';

/** Fewer characters of a street or a number match by chance. */
const TELLING = 3;

interface Props {
  hit: SearchHit;
  q?: string;
  /** The region that goes without saying. */
  standingIn: RegionCode | null;
  emergency: boolean;
}

/** The street and the number are shown only when they are why the place was found. */
export const ResultRow = memo(function Result({
  hit,
  q = '',
  standingIn,
  emergency,
}: Props) {
  const words = usePlaceWords();
  const {street, distanceKm} = hit;
  const phone = words.phone(hit);
  const where = useWhereWords(standingIn)(hit, {
    street: isAskedFor(street ?? '', q, TELLING),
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
      {hit.phone !== null && isAskedFor(phone, q, TELLING) && (
        <AppText variant="note">
          <Highlighted text={phone} query={q} shortest={TELLING} />
        </AppText>
      )}
      <StatusTags facility={hit} queue={hit.queue} emergency={emergency} />
    </FacilityRow>
  );
});
