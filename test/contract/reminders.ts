import {randomUUID} from 'node:crypto';
import {aReminder, inHours, outcome, tally} from './world';

export function remindersContract(world) {
  async function oneReminder() {
    const person = await world.signIn();
    const id = randomUUID();
    const save = fields => person.backend.saveReminder(id, aReminder(fields));
    return {...person, id, save};
  }

  test('a reminder is made, replaced and deleted by its id', async () => {
    const {backend, profile, id, save} = await oneReminder();
    const full = {
      facilityId: world.clinic.id,
      repeatDays: 28,
      wallClock: '2027-03-14T12:30',
      note: '帶健保卡\n"和" \\處方箋',
    };
    expect(await save(full)).toMatchObject({
      ...full,
      facility: {name: world.clinic.name},
    });

    await save({type: 'other', title: '量血壓'});
    expect(await backend.reminders()).toEqual([
      {
        id,
        userId: profile.id,
        type: 'other',
        title: '量血壓',
        fireAt: inHours(5),
        repeatDays: 0,
        wallClock: null,
        note: '',
        active: true,
        appointmentId: null,
        facilityId: null,
        facility: null,
      },
    ]);

    await backend.deleteReminder(id);
    await backend.deleteReminder(id);
    expect(await backend.reminders()).toEqual([]);
  });

  test('a malformed reminder, or one for an unknown place, is refused', async () => {
    const {backend, save} = await oneReminder();
    const faults = [
      {title: ' '},
      {title: '藥'.repeat(61)},
      {note: '藥'.repeat(301)},
      {repeatDays: -1},
      {fireAt: '2027-03-15T09:00'},
      {wallClock: '2027-02-30T09:00'},
    ];
    expect(await tally(faults.map(save))).toEqual({'400 invalid_request': 6});
    expect(await outcome(save({facilityId: '0000'}))).toBe('404 not_found');
    expect(await backend.reminders()).toEqual([]);
  });

  test('a one-off must be ahead, but one that has passed can be retried or turned off', async () => {
    const {save} = await oneReminder();
    expect(await outcome(save({fireAt: inHours(0)}))).toBe(
      '422 time_has_passed',
    );
    const saved = await save();

    world.setClock(inHours(6));
    expect(await save()).toEqual(saved);
    expect(await outcome(save({fireAt: inHours(5.5)}))).toBe(
      '422 time_has_passed',
    );
    expect(await save({active: false})).toEqual({...saved, active: false});
    expect(await outcome(save())).toBe('422 time_has_passed');
  });

  test('a repeat is listed at its next time, soonest first, with its anchor unchanged', async () => {
    const {backend, id, save} = await oneReminder();
    const series = {repeatDays: 3, wallClock: '2027-03-14T12:30'};
    await save(series);
    const oneOff = await backend.saveReminder(
      randomUUID(),
      aReminder({fireAt: inHours(9)}),
    );
    expect(await backend.reminders()).toMatchObject([
      {id, fireAt: inHours(5)},
      oneOff,
    ]);

    world.setClock(inHours(5 + 6 * 24));
    const next = {...series, id, fireAt: inHours(5 + 9 * 24)};
    expect(await backend.reminders()).toMatchObject([oneOff, next]);
    expect(await save(series)).toMatchObject(next);
  });

  test('a new series must start ahead, unless it is off', async () => {
    const {save} = await oneReminder();
    const past = {repeatDays: 1, fireAt: inHours(-1)};
    expect(await outcome(save(past))).toBe('422 time_has_passed');
    expect(await outcome(save({...past, active: false}))).toBe('ok');
    expect(await save(past)).toMatchObject({fireAt: inHours(23)});
  });

  const DAILY = {repeatDays: 1, wallClock: '2027-03-14T12:30'};
  const inDays = (days, hours = 0) => inHours(5 + days * 24 + hours);

  test.each([
    ['its listed turn', {fireAt: inDays(21)}, DAILY.wallClock],
    ['an earlier turn', {fireAt: inDays(2), active: false}, DAILY.wallClock],
    [
      'a new repeat, set abroad',
      {fireAt: inDays(0, 7), repeatDays: 2},
      DAILY.wallClock,
    ],
    [
      'a new wall clock',
      {fireAt: inDays(21, 6), wallClock: '2027-04-04T12:30'},
      '2027-04-04T12:30',
    ],
    ['another hour', {fireAt: inDays(21, 2)}, null],
    ['a later day', {fireAt: inDays(25)}, null],
  ])(
    'a series saved again with %s, %j, has the wall clock %s',
    async (_, change, wallClock) => {
      const {save} = await oneReminder();
      await save(DAILY);
      world.setClock(inDays(20));
      const saved = await save({...DAILY, ...change});
      expect(saved.wallClock).toBe(wallClock);
      expect(await save({...DAILY, ...change})).toEqual(saved);
    },
  );
}
