import {parsePhone} from '../../../domain/phone/parsePhone';
import {parseAddress} from '../address';
import {nameFacility} from '../names';
import type {Kind, Listing} from '../place';
import {Skip} from './collectRows';

export const LONGEST_TEXT = 300;
export const EMERGENCY_SERVICE = '急診業務';

/** What the look-up records and the published lists have in common; undefined where a file lacks it. */
interface ListingText {
  name?: string;
  address?: string;
  phone?: string;
  specialties?: string;
  services?: string;
  hasEmergencyRoom?: boolean;
  category?: string;
}

const toHalfWidth = (name: string) =>
  name.replace(/[０-９Ａ-Ｚａ-ｚ]/g, letter => letter.normalize('NFKC'));

/** Nearly every dialysis centre gives it as a service, and not as a specialty. */
function readSpecialties(list: string, services = '') {
  const names = list
    .normalize('NFKC')
    .split(/[、,; ]/)
    .filter(Boolean);
  const implied = services.includes('血液透析') ? ['洗腎科'] : [];
  return [...new Set([...names, ...implied])];
}

export function readListing(
  id: string,
  kind: Kind,
  text: ListingText,
): Listing | Skip {
  const {phone, specialties, hasEmergencyRoom, category} = text;
  if (!text.name || !text.address) {
    return new Skip(text.name ? 'no address' : 'no name');
  }
  if (Math.max(text.name.length, text.address.length) > LONGEST_TEXT) {
    return new Skip(`the name or address is over ${LONGEST_TEXT} characters`);
  }
  const address = parseAddress(text.address);
  if (!address) {
    return new Skip('the address names no city or county');
  }
  const name = toHalfWidth(text.name.normalize('NFC'));
  return {
    id,
    name,
    closed: false,
    ...kind,
    ...nameFacility({id, name, type: kind.type}),
    ...address,
    ...(phone !== undefined && parsePhone(phone, address.regionCode)),
    ...(specialties !== undefined && {
      specialties: readSpecialties(specialties, text.services),
    }),
    ...(hasEmergencyRoom !== undefined && {
      hasEmergencyRoom: hasEmergencyRoom && kind.type === 'hospital',
    }),
    ...(category !== undefined && {psychiatric: category === '精神科醫院'}),
  };
}
