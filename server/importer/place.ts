import type {Facility} from '../../domain/contract/facility';

/** The fields of a facility that an import writes. The rest belong to staff. */
export type Place = Omit<
  Facility,
  'listed' | 'verified' | 'bookingEnabled' | 'hours' | 'source' | 'updatedAt'
>;

export type Places = Map<string, Place>;

/** What a new place holds until some file says more. */
export const UNKNOWN_DETAILS = {
  specialties: [],
  phone: null,
  phoneExtension: null,
  lat: null,
  lng: null,
  usualWeek: null,
  usualWeekNote: null,
  usualWeekDate: null,
  hasEmergencyRoom: false,
  psychiatric: false,
  stepFree: false,
  registrationFee: null,
  website: null,
  sourceDate: null,
} satisfies Partial<Place>;

/** What one row of a directory says. A field that its file lacks is left out. */
export type Listing = Omit<Place, keyof typeof UNKNOWN_DETAILS> &
  Partial<Place>;

export type Kind = Pick<Place, 'type' | 'hospitalLevel'>;

/** The Administration publishes one list of each. */
export const KINDS = {
  medicalCentre: {type: 'hospital', hospitalLevel: 'medicalCentre'},
  regional: {type: 'hospital', hospitalLevel: 'regional'},
  district: {type: 'hospital', hospitalLevel: 'district'},
  clinic: {type: 'clinic', hospitalLevel: null},
  pharmacy: {type: 'pharmacy', hospitalLevel: null},
} satisfies Record<string, Kind>;

export const kindOf = (place: Kind) => place.hospitalLevel ?? place.type;

export const PLACE_FIELDS = [
  'id',
  'type',
  'hospitalLevel',
  'name',
  'displayName',
  'nameEn',
  'regionCode',
  'district',
  'street',
  'address',
  'closed',
  ...Object.keys(UNKNOWN_DETAILS),
] as (keyof Place)[];

export const isSamePlace = (a: Place, b: Place) =>
  PLACE_FIELDS.every(field =>
    field === 'specialties'
      ? a.specialties.join() === b.specialties.join()
      : a[field] === b[field],
  );
