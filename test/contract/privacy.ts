import {randomUUID} from 'node:crypto';
import {aGlass, aReminder, book, outcome, tally} from './world';

const readEverything = backend => [
  backend.profile(),
  backend.members(),
  backend.waterEntries({}),
  backend.favourites(),
  backend.appointments(),
  backend.reminders(),
];

/** Each write, aimed at the family's records, with what another account is told. */
export const writesOn = ({child, glass, visit, reminder}) => [
  ['ok', backend => backend.changeProfile({regionCode: 'PEN'})],
  ['409 id_taken', backend => backend.addMember({id: child.id, name: '別人'})],
  ['404 not_found', backend => backend.changeMember(child.id, {name: '別人'})],
  ['ok', backend => backend.sendWaterEntries([aGlass(child.id)])],
  ['404 not_found', backend => backend.deleteWaterEntry(glass.id)],
  ['422 not_a_favourite', backend => backend.setPins([visit.facilityId])],
  ['ok', backend => backend.setPins([])],
  ['ok', backend => backend.addFavourite(visit.facilityId)],
  ['ok', backend => backend.removeFavourite(visit.facilityId)],
  ['404 not_found', backend => book(backend, visit.slotId, child.id)],
  ['409 id_taken', backend => backend.book({...visit, memberId: null})],
  ['404 not_found', backend => backend.saveReminder(reminder.id, aReminder())],
  ['404 not_found', backend => backend.saveReminder(randomUUID(), reminder)],
  ['404 not_found', backend => backend.deleteReminder(reminder.id)],
  ['404 not_found', backend => backend.cancelAppointment(visit.id)],
  ['404 not_found', backend => backend.deleteMember(child.id)],
  ['ok', backend => backend.deleteAccount()],
];

export function privacyContract(world) {
  test('another account reads none of the records', async () => {
    const {child} = await world.signUpFamily();
    const {backend, profile, self} = await world.signUp();

    expect(await Promise.all(readEverything(backend))).toEqual([
      profile,
      [self],
      [],
      [],
      [],
      [],
    ]);
    expect(await outcome(backend.waterEntries({memberId: child.id}))).toBe(
      '404 not_found',
    );
  });

  test('another account changes none of them', async () => {
    const family = await world.signUpFamily();
    const before = await Promise.all(readEverything(family.backend));
    const {backend, self} = await world.signUp();

    const stolen = [
      aGlass(family.child.id),
      {...family.glass, memberId: self.id},
    ];
    expect(await backend.sendWaterEntries(stolen)).toMatchObject({
      stored: [],
      refused: [{code: 'not_found'}, {code: 'id_taken'}],
    });
    for (const [answer, write] of writesOn(family)) {
      expect(`${write}: ${await outcome(write(backend))}`).toBe(
        `${write}: ${answer}`,
      );
    }
    expect(await Promise.all(readEverything(family.backend))).toEqual(before);
  });

  test("another account's undo does not block an entry that is on its way", async () => {
    const {backend, self} = await world.signUp();
    const glass = aGlass(self.id);
    await (await world.signIn()).backend.deleteWaterEntry(glass.id);
    await backend.sendWaterEntries([glass]);
    expect(await backend.waterEntries({})).toEqual([glass]);
  });

  test('a guest is asked to sign in for every personal call', async () => {
    const writes = writesOn(await world.signUpFamily());
    const calls = [
      ...readEverything(world.guest),
      ...writes.map(([, write]) => write(world.guest)),
    ];
    expect(await tally(calls)).toEqual({'401 unauthorized': calls.length});
  });
}
