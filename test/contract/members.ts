import {randomUUID} from 'node:crypto';
import {aGlass, outcome, tally, times} from './world';

export function membersContract(world) {
  test('an account starts with its owner, who cannot be deleted', async () => {
    const {backend, profile, self} = await world.signUp();
    expect(await outcome(backend.deleteMember(self.id))).toBe(
      '422 self_member',
    );
    expect(await backend.members()).toEqual([
      {
        id: self.id,
        ownerId: profile.id,
        name: '林怡君',
        weightKg: null,
        goalMl: 2000,
        goalSetByHand: false,
        isSelf: true,
      },
    ]);
  });

  test.each([
    ['', '我'],
    ['𠀋'.repeat(30), '𠀋'.repeat(20)],
  ])('an owner called "%s" gets a name that fits', async (given, name) => {
    expect((await world.signUp(randomUUID(), given)).self.name).toBe(name);
  });

  test('the goal follows the weight unless it is set by hand', async () => {
    const {backend} = await world.signIn();
    const mum = await backend.addMember({name: 'Mum', weightKg: 58});
    const change = fields => backend.changeMember(mum.id, fields);

    expect(mum.goalMl).toBe(1750);
    expect(await change({weightKg: 70.5})).toMatchObject({
      weightKg: 70.5,
      goalMl: 2100,
    });
    await change({goalMl: 1000});
    expect(await change({weightKg: 60})).toMatchObject({
      goalMl: 1000,
      goalSetByHand: true,
    });
    expect(await change({name: ` 媽'"\\ `})).toMatchObject({
      name: `媽'"\\`,
      weightKg: 60,
      goalMl: 1000,
    });
    expect(await change({goalMl: null})).toMatchObject({
      goalMl: 1800,
      goalSetByHand: false,
    });
    expect(await change({weightKg: null})).toMatchObject({
      weightKg: null,
      goalMl: 2000,
    });
  });

  test('a value out of range is refused', async () => {
    const {backend, self} = await world.signUp();
    const faults = [
      {name: ' '},
      {name: '名'.repeat(21)},
      {goalMl: 499},
      {goalMl: 5001},
      {weightKg: 0},
      {weightKg: '58'},
    ];
    const calls = faults.flatMap(fault => [
      backend.addMember({name: 'Mum', ...fault}),
      backend.changeMember(self.id, fault),
    ]);
    expect(await tally(calls)).toEqual({'400 invalid_request': 12});
    expect(await backend.members()).toEqual([self]);
  });

  test('nine others fit, also in a race, and a retry adds nobody', async () => {
    const {backend} = await world.signIn();
    const first = {id: randomUUID(), name: '爸爸'};
    const [added, again] = await Promise.all(
      times(2, () => backend.addMember(first)),
    );
    expect(again).toEqual(added);

    expect(
      await tally(times(12, n => backend.addMember({name: `家人${n}`}))),
    ).toEqual({ok: 8, '422 member_limit': 4});
    expect(await backend.addMember(first)).toEqual(added);
    const family = await backend.members();
    expect(family).toHaveLength(10);
    expect(family.slice(0, 2)).toMatchObject([{isSelf: true}, first]);
  });

  test('deleting a member deletes their water alone', async () => {
    const {backend, self} = await world.signUp();
    const mum = await backend.addMember({name: 'Mum'});
    const own = aGlass(self.id);
    await backend.sendWaterEntries([own, aGlass(mum.id)]);
    await backend.deleteMember(mum.id);

    expect(await backend.members()).toEqual([self]);
    expect(await backend.waterEntries({})).toEqual([own]);
  });
}
