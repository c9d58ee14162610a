let serial = 0;

/** A made-up clinic in Tainan, with a new id each time. */
export function aFacility(overrides = {}) {
  const name = overrides.name ?? '晴禾小兒科診所';
  return {
    id: `35210${String(++serial).padStart(5, '0')}`,
    type: 'clinic',
    name,
    displayName: name,
    nameEn: 'Qinghe Paediatric Clinic',
    specialties: ['兒科'],
    regionCode: 'TNN',
    district: '東區',
    street: '長榮路二段',
    address: '臺南市東區長榮路二段100號',
    phone: '+88662000158',
    phoneExtension: null,
    lat: 22.9905,
    lng: 120.2218,
    hours: [],
    usualWeek: null,
    usualWeekNote: null,
    usualWeekDate: null,
    listed: false,
    verified: false,
    bookingEnabled: false,
    closed: false,
    hospitalLevel: null,
    hasEmergencyRoom: false,
    psychiatric: false,
    stepFree: false,
    registrationFee: null,
    website: null,
    source: 'nhi',
    sourceDate: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** The same clock times on all seven days. */
export const daily = (open, close) =>
  [0, 1, 2, 3, 4, 5, 6].map(day => ({day, open, close}));
