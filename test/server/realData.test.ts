import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {isAnswered} from '../../bench/search/isAnswered';
import {formatPhone} from '../../domain/phone/formatPhone';
import {openPhoneBook} from '../../domain/phoneBook/openPhoneBook';
import {packPhoneBook} from '../../domain/phoneBook/packPhoneBook';
import {createSearchIndex} from '../../domain/search/searchIndex';
import {HOSPITALS} from '../../domain/vocabulary/hospitals';
import {SPECIALTIES} from '../../domain/vocabulary/specialties';
import {loadChanges} from '../../server/facilities/changes';
import {loadPlaces} from '../../server/importer/store';
import {createTestDatabase} from '../support/database';
import {dataFolder, describeOnRealData, readCases} from '../support/realData';
import {startCommand} from './importer/command';

describeOnRealData('the archived directory', () => {
  let database;
  /** As the importer stores them, and as the server serves them. */
  let places, facilities;
  const where = check => places.filter(check);

  beforeAll(async () => {
    database = await createTestDatabase();
    const files = ['nhi-facilities.jsonl.gz', 'A21030000I-D21006-001.csv'].map(
      file => path.join(dataFolder, file),
    );
    await startCommand('import', files, {DATABASE_URL: database.url}).ended;
    places = [...(await loadPlaces(database.db)).values()];
    facilities = (await loadChanges(database.db)).changed;
  });
  afterAll(() => database.drop());

  test('every clinic, pharmacy and hospital is loaded', () => {
    expect(places.length).toBe(29001);
    expect(where(place => place.type === 'hospital').length).toBe(452);
    expect(where(place => place.hasEmergencyRoom).length).toBe(284);
    expect(
      where(place => place.specialties.includes('洗腎科')).length,
    ).toBeGreaterThan(730);
    expect(where(place => place.usualWeek !== null).length).toBe(28375);
    expect(where(place => !place.phone).length).toBe(11);
  });

  test('each has a readable address, readable names and known specialties', () => {
    expect(
      where(place => !place.district || !place.street || !place.lat),
    ).toEqual([]);
    expect(
      where(place => /[０-９]|^台|桃園縣|\d鄰/.test(place.address)),
    ).toEqual([]);
    expect(where(place => /法人.|委託|[(（]/.test(place.displayName))).toEqual(
      [],
    );
    expect(where(place => !/^[ -~]+$/.test(place.nameEn))).toEqual([]);
    expect(
      where(place => place.specialties.some(name => !SPECIALTIES[name])),
    ).toEqual([]);
  });

  test('numbers agree with the model-labelled cases', () => {
    for (const {id, phone, phoneExtension = null, shown} of readCases(
      'phones.json',
    )) {
      const [place] = where(candidate => candidate.id === id);
      expect(place).toMatchObject({phone, phoneExtension});
      expect(shown && formatPhone(place.phone)).toBe(shown);
    }
  });

  test('the vocabulary holds every large hospital, and only hospitals', () => {
    const isLarge = place =>
      ['medicalCentre', 'regional'].includes(place.hospitalLevel);
    expect(where(place => isLarge(place) && !HOSPITALS[place.id])).toEqual([]);
    expect(
      where(place => place.type === 'hospital' && HOSPITALS[place.id]).length,
    ).toBe(Object.keys(HOSPITALS).length);
  });

  test('every model-labelled query has its answer in the top three', () => {
    const index = createSearchIndex(facilities);
    const missed = readCases('search.json').filter(question => {
      const {hits} = index.search(question, new Date());
      return !isAnswered(
        question,
        hits.map(hit => hit.facility.id),
        facilities,
      );
    });
    expect(missed).toEqual([]);
  });

  test("New Taipei's phone book fits a slow line and one row of Android's storage", () => {
    const json = packPhoneBook('NWT', facilities);
    expect(openPhoneBook(json).size).toBe(4689);
    expect(gzipSync(json).length).toBeLessThan(300_000);
    expect(Buffer.byteLength(json)).toBeLessThan(1_500_000);
  });
});
