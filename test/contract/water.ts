import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {aGlass, inHours, outcome, times} from './world';

export function waterContract(world) {
  test('entries come oldest first, by member, from `from` up to but not `to`', async () => {
    const {backend, self} = await world.signUp();
    const mum = await backend.addMember({name: 'Mum'});
    const [a, b, c] = times(3, n =>
      aGlass(self.id, {loggedAt: inHours(n - 3)}),
    );
    const hers = aGlass(mum.id, {loggedAt: inHours(-2.5)});
    await backend.sendWaterEntries([c, hers, a, b]);

    expect(await backend.waterEntries({})).toEqual([a, hers, b, c]);
    expect(await backend.waterEntries({memberId: mum.id})).toEqual([hers]);
    expect(
      await backend.waterEntries({
        from: '2027-03-14T05:30:00+08:00',
        to: c.loggedAt,
      }),
    ).toEqual([b]);
    expect(
      await backend.waterEntries({memberId: mum.id, from: inHours(0)}),
    ).toEqual([]);
  });

  test('a repeated id counts as stored and changes nothing', async () => {
    const {backend, self} = await world.signUp();
    const glass = aGlass(self.id);
    const repeat = {...glass, id: glass.id.toUpperCase(), ml: 500};
    await backend.sendWaterEntries([glass, repeat]);

    expect(await backend.sendWaterEntries([repeat])).toEqual({
      stored: [repeat.id],
      refused: [],
    });
    expect(await backend.waterEntries({})).toEqual([glass]);
  });

  test('each bad entry is refused alone', async () => {
    const {backend, self} = await world.signUp();
    const good = [1, 2000].map(ml => aGlass(self.id, {ml}));
    const stray = aGlass(randomUUID());
    const malformed = [
      {ml: 0},
      {ml: 2001},
      {ml: 1.5},
      {ml: '250'},
      {loggedAt: '2027-02-30T00:00:00Z'},
      {memberId: null},
      {id: 'x\0'},
      {id: null},
    ].map(fault => aGlass(self.id, fault));

    expect(
      await backend.sendWaterEntries([
        stray,
        ...malformed,
        null,
        {id: 7},
        ...good,
      ]),
    ).toEqual({
      stored: good.map(({id}) => id),
      refused: [
        {id: stray.id, code: 'not_found'},
        ...malformed.map(({id}) => ({id, code: 'invalid_request'})),
        ...times(2, () => ({id: null, code: 'invalid_request'})),
      ],
    });
    expect(await backend.waterEntries({})).toHaveLength(2);
  });

  test('a phone with a wrong clock loses no water', async () => {
    const {backend, self} = await world.signUp();
    const reset = aGlass(self.id, {loggedAt: '1970-01-01T00:05:00.000Z'});
    const fast = aGlass(self.id, {loggedAt: inHours(400 * 24)});
    await backend.sendWaterEntries([reset, fast]);

    expect(await backend.waterEntries({})).toEqual([
      {...reset, loggedAt: inHours(0)},
      fast,
    ]);
  });

  test('a batch holds 500 entries', async () => {
    const {backend, self} = await world.signUp();
    const glasses = times(501, () => aGlass(self.id));
    expect(await outcome(backend.sendWaterEntries(glasses))).toBe(
      '400 invalid_request',
    );
    await backend.sendWaterEntries(glasses.slice(1));
    expect(await backend.waterEntries({})).toHaveLength(500);
  });

  test('sends and undos, in any order or at once, leave what was sent and never undone', () => {
    const step = fc.record({
      undo: fc.boolean(),
      glass: fc.nat(3),
      atOnce: fc.boolean(),
    });
    return fc.assert(
      fc.asyncProperty(fc.array(step, {minLength: 6}), async steps => {
        const {backend, self} = await world.signUp();
        const glasses = times(4, n => aGlass(self.id, {loggedAt: inHours(n)}));
        const send = async glass =>
          expect(await backend.sendWaterEntries([glass])).toEqual({
            stored: [glass.id],
            refused: [],
          });
        const calls = [];
        for (const {undo, glass, atOnce} of steps) {
          calls.push(
            undo
              ? backend.deleteWaterEntry(glasses[glass].id)
              : send(glasses[glass]),
          );
          await Promise.all(atOnce ? [] : calls);
        }
        await Promise.all(calls);

        const kept = glasses.filter((_, n) => {
          const own = steps.filter(({glass}) => glass === n);
          return own.length > 0 && !own.some(({undo}) => undo);
        });
        expect(await backend.waterEntries({})).toEqual(kept);
      }),
      {numRuns: 12},
    );
  });
}
