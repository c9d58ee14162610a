import {gzipSync} from 'node:zlib';
import {isAnswered} from '../../../bench/search/isAnswered';
import {directoryFilesIn} from '../../../dev/directoryFiles';
import {openPhoneBook} from '../../../domain/phoneBook/openPhoneBook';
import {packPhoneBook} from '../../../domain/phoneBook/packPhoneBook';
import {createSearchIndex} from '../../../domain/search/searchIndex';
import {loadChanges} from '../../../server/facilities/changes';
import {importFiles} from '../../../server/importer/importFiles';
import {createTestDatabase} from '../../support/database';
import {
  dataFolder,
  describeOnRealData,
  readCases,
} from '../../support/realData';

describeOnRealData('searching the real directory', () => {
  let facilities;

  beforeAll(async () => {
    const {db, drop} = await createTestDatabase();
    try {
      await importFiles(
        db,
        directoryFilesIn(dataFolder).filter(file => file.endsWith('.gz')),
      );
      facilities = (await loadChanges(db)).changed;
    } finally {
      await drop();
    }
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
