import type {Place} from './place';

/** A whole clause such as 本院無急診服務. One that names hours or a department limits the service, and does not deny it. */
const NO_EMERGENCY_ROOM =
  /(^|[，,。；;！!（(※*])\s*(本院)?(目前)?(並?無|未|不|沒有)(提供|設有?)?(\p{L}{2}[及和與、])?急診(服務|業務|醫療|室)?\s*($|\p{P})/u;

/** A hospital's own note outranks the services in its contract. */
export const withEmergencyNote = (place: Place): Place =>
  place.hasEmergencyRoom && NO_EMERGENCY_ROOM.test(place.usualWeekNote ?? '')
    ? {...place, hasEmergencyRoom: false}
    : place;
