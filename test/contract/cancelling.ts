import {book, inHours, outcome, tally, times} from './world';

export function cancellingContract(world) {
  const WAYS_OUT = {
    cancelling: ({backend, visit}) => backend.cancelAppointment(visit.id),
    'a rejection': ({visit}) => world.staff.answer(visit.id, 'rejected'),
    'deleting the member': ({backend, child}) => backend.deleteMember(child.id),
    'deleting the account': ({backend}) => backend.deleteAccount(),
  };

  test.each(Object.keys(WAYS_OUT))(
    '%s frees the place exactly once',
    async way => {
      const family = await world.signUpFamily();
      const {slotId} = family.visit;
      await book((await world.signIn()).backend, slotId);

      await tally(times(2, () => WAYS_OUT[way](family)));
      expect(await world.booked(slotId)).toBe(1);
      await tally(Object.values(WAYS_OUT).map(leave => leave(family)));
      expect(await world.booked(slotId)).toBe(1);
    },
  );

  test.each(['cancelling', 'a rejection'])(
    '%s turns the reminder off for good, and the slot can be booked again',
    async way => {
      const family = await world.signUpFamily();
      const {backend, visit, reminder} = family;
      const save = active =>
        outcome(backend.saveReminder(reminder.id, {...reminder, active}));
      await WAYS_OUT[way](family);

      expect(await save(true)).toBe('422 appointment_cancelled');
      expect(await backend.reminders()).toEqual([{...reminder, active: false}]);
      expect(await save(false)).toBe('ok');
      expect(await outcome(book(backend, visit.slotId, visit.memberId))).toBe(
        'ok',
      );
    },
  );

  test('cancelling works up to an hour before, and its retry at any time', async () => {
    const {backend} = await world.signIn();
    const visit = await book(backend, await world.addSlot(3));
    const cancelled = {...visit, status: 'cancelled'};

    world.setClock(Date.parse(inHours(2)) + 1);
    expect(await outcome(backend.cancelAppointment(visit.id))).toBe(
      '422 cancel_too_late',
    );
    expect(await world.booked(visit.slotId)).toBe(1);
    world.setClock(inHours(2));
    expect(await backend.cancelAppointment(visit.id)).toEqual(cancelled);
    world.setClock(inHours(4));
    expect(await backend.cancelAppointment(visit.id)).toEqual(cancelled);
  });

  test.each(['rejected', 'done'])(
    'a visit that is %s cannot be cancelled',
    async status => {
      const {backend} = await world.signIn();
      const visit = await book(backend, await world.addSlot());
      await world.staff.answer(visit.id, status);
      expect(await outcome(backend.cancelAppointment(visit.id))).toBe(
        '422 not_cancellable',
      );
    },
  );

  test('neither a late confirmation nor a late retry revives a cancelled booking', async () => {
    const {backend, visit} = await world.signUpFamily();
    await backend.cancelAppointment(visit.id);
    await world.staff.answer(visit.id, 'confirmed', 5);

    expect(await backend.book(visit)).toMatchObject({
      status: 'cancelled',
      ticketNo: null,
    });
    expect(await world.booked(visit.slotId)).toBe(0);
  });

  test("a deleted member's future visit goes, and its reminder is off", async () => {
    const {backend, child, visit} = await world.signUpFamily();
    const own = await book(backend, visit.slotId);
    await backend.deleteMember(child.id);

    expect(await backend.appointments()).toEqual([own]);
    expect(await backend.reminders()).toMatchObject([
      {active: false, appointmentId: null},
    ]);
  });

  test("a deleted member's past visit stays with the clinic, and does not become the owner's", async () => {
    const {backend, child, visit} = await world.signUpFamily();
    world.setClock(inHours(48));
    await backend.deleteMember(child.id);

    expect(await backend.appointments()).toEqual([]);
    expect(await backend.reminders()).toMatchObject([{appointmentId: null}]);
    expect(await world.booked(visit.slotId)).toBe(1);
  });
}
