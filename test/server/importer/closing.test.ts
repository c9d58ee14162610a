import fc from 'fast-check';
import {merge} from '../../../server/importer/merge';
import {readSource} from '../../../server/importer/sources/readSource';
import {
  aHospital,
  aPlace,
  clinics,
  listOf,
  recordsOf,
  sessionsOf,
} from './files';

const hospital = aHospital();
const town = clinics(500);
const islander = aPlace({id: '3591010001', address: '連江縣南竿鄉復興村1號'});
const pharmacies = [1, 2, 3].map(n =>
  aPlace({id: `592101000${n}`, contract: 5}),
);
const everyone = [hospital, ...town, islander, ...pharmacies];
const without = (...gone) => everyone.filter(place => !gone.includes(place));

const read = text => readSource('file', [Buffer.from(text)], '2027-01-07');
const closedIn = ({places}) =>
  [...places.values()].filter(place => place.closed).map(place => place.id);

let stored;
const mergeIn = async (texts, into = stored) =>
  merge(into, await Promise.all(texts.map(read)));

beforeAll(async () => {
  stored = (await mergeIn([recordsOf(everyone)], new Map())).places;
});

describe.each([
  ['records', recordsOf],
  ['a list', listOf],
])('%s', (_, fileOf) => {
  test('a full directory closes what it lacks, which reopens if it returns', async () => {
    const later = await mergeIn([fileOf(without(town[7], pharmacies[1]))]);
    expect(closedIn(later)).toEqual([town[7].id, pharmacies[1].id]);
    expect(closedIn(await mergeIn([fileOf([town[7]])], later.places))).toEqual([
      pharmacies[1].id,
    ]);
  });

  test.each([
    ['every other row', everyone.filter((__, n) => n % 2), 'over 5%'],
    ['a region left out', without(islander), 'Lienchiang'],
    ['a kind left out', without(hospital), 'district hospitals'],
    ['a stretch left out', without(...town.slice(0, 21)), 'codes in a row'],
    ['the last line lost', everyone.slice(0, -1), 'looks cut off'],
    [
      'no order to tell its end by',
      without(town[7]).reverse(),
      'may be cut off',
    ],
    [
      'an unreadable code',
      everyone.with(8, aPlace({id: '#REF!'})),
      'code cannot be read',
    ],
  ])('closes nothing with %s', async (__, places, reason) => {
    const result = await mergeIn([fileOf(places)]);
    expect(closedIn(result)).toEqual([]);
    expect(result.keptOpen.reason).toContain(reason);
  });

  test('a place whose row is skipped has not closed', async () => {
    const result = await mergeIn([
      fileOf(everyone.with(8, {...town[7], address: ''})),
    ]);
    expect(closedIn(result)).toEqual([]);
  });
});

test('a list cut at any line closes nothing, beside whole ones', async () => {
  const lists = [[hospital], [...town.slice(0, 40), islander], pharmacies];
  const {places} = await mergeIn(lists.map(listOf), new Map());
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(1, 2),
      fc.integer({min: 1, max: 6}),
      fc.boolean(),
      async (which, lost, reversed) => {
        const rows = reversed ? lists[which].toReversed() : lists[which];
        fc.pre(lost < rows.length);
        const cut = lists.with(which, rows.slice(0, -lost));
        expect(closedIn(await mergeIn(cut.map(listOf), places))).toEqual([]);
      },
    ),
    {numRuns: 40},
  );
});

test('the lists together are a full directory, in any order', async () => {
  const lists = [pharmacies, [...town.slice(1), islander], [hospital]];
  expect(closedIn(await mergeIn(lists.map(listOf)))).toEqual([town[0].id]);
});

test('a receipt vouches for the list that was downloaded, and for no other', async () => {
  const places = without(town[7]).reverse();
  const {checksum} = await read(listOf(places));
  const receipt = JSON.stringify({
    downloadedOn: '2027-01-05',
    checksums: [checksum],
  });
  expect(closedIn(await mergeIn([listOf(places), receipt]))).toEqual([
    town[7].id,
  ]);
  expect(closedIn(await mergeIn([listOf(places.slice(1)), receipt]))).toEqual(
    [],
  );
});

test('a past end date closes a place, unless another row has it open', async () => {
  const ended = {...town[7], endDate: '20260101'};
  expect(closedIn(await mergeIn([listOf([ended])]))).toEqual([ended.id]);
  expect(closedIn(await mergeIn([listOf([ended, town[7]])]))).toEqual([]);
  expect(closedIn(await mergeIn([listOf([town[7], ended])]))).toEqual([]);
});

test('the sessions neither close nor reopen a place', async () => {
  const {places} = await mergeIn([recordsOf(without(town[7]))]);
  expect(
    closedIn(await mergeIn([sessionsOf(without(town[8]))], places)),
  ).toEqual([town[7].id]);
});
