import {randomUUID} from 'node:crypto';
import {appointment} from '../../domain/contract/appointment';
import {book, inHours, outcome, tally, times} from './world';

export function bookingContract(world) {
  test('a booking is pending until staff confirm it with a ticket', async () => {
    const {backend, profile} = await world.signIn();
    const later = await book(backend, await world.addSlot(96));
    const slotId = await world.addSlot(24);
    const visit = await book(backend, slotId);

    expect(visit).toEqual(appointment.parse(visit));
    expect(visit).toMatchObject({
      userId: profile.id,
      memberId: null,
      memberName: null,
      slotId,
      status: 'pending',
      ticketNo: null,
      createdAt: inHours(0),
      start: inHours(24),
      end: inHours(25),
      facility: {id: world.clinic.id},
    });

    await world.staff.answer(visit.id, 'confirmed', 23);
    await world.staff.setQueue(world.clinic.id, {nowServing: 18});
    expect(await backend.appointments()).toMatchObject([
      {
        id: visit.id,
        status: 'confirmed',
        ticketNo: 23,
        queue: {nowServing: 18},
      },
      {id: later.id, status: 'pending'},
    ]);
    expect(await world.booked(slotId)).toBe(1);
  });

  test('a parent books one slot for self and for a child, once each', async () => {
    const {backend, self} = await world.signUp();
    const child = await backend.addMember({name: '小安'});
    const slotId = await world.addSlot(24, 2);
    const patients = [null, self.id, null, child.id, child.id];

    expect(await tally(patients.map(id => book(backend, slotId, id)))).toEqual({
      ok: 2,
      '409 already_booked': 3,
    });
    const visits = await backend.appointments();
    expect(
      new Map(visits.map(visit => [visit.memberId, visit.memberName])),
    ).toEqual(
      new Map([
        [null, null],
        [child.id, '小安'],
      ]),
    );
  });

  test('a double tap or a retry gives the same booking, even once the slot is full', async () => {
    const {backend, self} = await world.signUp();
    const request = {id: randomUUID(), slotId: await world.addSlot(24, 1)};
    const [first, ...repeats] = await Promise.all(
      times(3, () => backend.book(request)),
    );
    expect(repeats).toEqual([first, first]);

    world.setClock(inHours(25));
    expect(await backend.book({...request, memberId: self.id})).toEqual(first);
    expect(await world.booked(request.slotId)).toBe(1);
  });

  test('an id cannot be used again for another slot or patient', async () => {
    const {backend, visit} = await world.signUpFamily();
    const changes = [{slotId: await world.addSlot()}, {memberId: null}];
    expect(
      await tally(changes.map(change => backend.book({...visit, ...change}))),
    ).toEqual({'409 id_taken': 2});
  });

  test('a slot takes no more than its capacity', async () => {
    const slotId = await world.addSlot(24, 2);
    const people = await Promise.all(times(5, () => world.signIn()));
    expect(
      await tally(people.map(({backend}) => book(backend, slotId))),
    ).toEqual({ok: 2, '409 slot_full': 3});
    expect(await world.booked(slotId)).toBe(2);
  });

  test.each(['bookingOff', 'unlisted', 'notLive', 'closed'])(
    'a place that is %s cannot be booked',
    async place => {
      const {backend} = await world.signIn();
      const slotId = await world.addSlot(48, 3, world[place]);
      expect(await outcome(book(backend, slotId))).toBe(
        '422 booking_unavailable',
      );
    },
  );

  test('the slot must exist and be ahead', async () => {
    const {backend} = await world.signIn();
    const slotId = await world.addSlot(1);
    expect(await outcome(book(backend, randomUUID()))).toBe('404 not_found');
    world.setClock(inHours(1));
    expect(await outcome(book(backend, slotId))).toBe('422 slot_started');
    world.setClock(Date.parse(inHours(1)) - 1);
    expect(await outcome(book(backend, slotId))).toBe('ok');
  });
}
