import {randomUUID} from 'node:crypto';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createMemoryPush} from '../../dev/memoryPush';
import {DAY_MS, HOUR_MS} from '../../domain/taiwanTime';
import {createMemoryBackend} from '../support/memoryBackend';
import {memoryPhone, press, renderApp} from '../support/renderApp';

const inDays = days =>
  new Date(
    Math.floor(Date.now() / HOUR_MS) * HOUR_MS + days * DAY_MS,
  ).toISOString();

const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener);
  return {remove: () => appStateListeners.delete(listener)};
};
const comeToForeground = () =>
  act(async () =>
    [...appStateListeners].forEach(listener => listener('active')),
  );

/** Signed in to an account that has one reminder on, and one off. */
async function phoneInUse() {
  const server = createMemoryBackend({
    live: ['TNN'],
    facilities: [{listed: true, bookingEnabled: true}],
  });
  const {backend} = await server.signIn('first-person');
  const add = (title, more) =>
    backend.saveReminder(randomUUID(), {
      type: 'other',
      title,
      fireAt: inDays(2),
      ...more,
    });
  const pills = await add('Pills');
  await add('Dentist', {active: false});

  const {push, notifications, pending} = createMemoryPush();
  Object.keys(push).forEach(call => jest.spyOn(push, call));
  const phone = memoryPhone(server, {push});
  Object.assign(phone.notifications, notifications);
  const alarmsBecome = (...titles) =>
    waitFor(() =>
      expect(
        pending
          .get()
          .map(({reminder}) => reminder.title)
          .sort(),
      ).toEqual(titles),
    );

  renderApp(phone);
  await press('+250');
  expect(push.register).not.toHaveBeenCalled();
  await press('Continue with Google');
  await alarmsBecome('Pills');
  await waitFor(() =>
    expect(phone.rows.get('state:reminderMarks')).toContain(pills.userId),
  );

  return {
    server,
    backend,
    phone,
    push,
    pending,
    add,
    pills,
    alarmsBecome,
    async restart(meanwhile) {
      screen.unmount();
      await meanwhile?.();
      renderApp(phone);
    },
    async bookConfirmed(days) {
      const slotId = await server.staff.addSlot(server.facilities[0].id, {
        start: inDays(days),
      });
      const visit = await backend.book({id: randomUUID(), slotId});
      await server.staff.answer(visit.id, 'confirmed', 23);
      return visit;
    },
  };
}

test('signing in registers the device, and signing out or deleting the account unregisters it', async () => {
  const {push, alarmsBecome} = await phoneInUse();
  const [deviceId] = push.register.mock.lastCall;
  expect(deviceId).toMatch(/^[\da-f-]{36}$/);

  await press('Me');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await alarmsBecome();
  expect(push.unregister).toHaveBeenCalledTimes(1);

  await press('Sign in');
  await press('Continue with Google');
  await alarmsBecome('Pills');
  expect(push.register.mock.calls).toEqual([[deviceId], [deviceId]]);

  await press('Me');
  await press('Account and settings');
  await press('Delete account');
  await screen.findByText('Delete your account for good?');
  await press('Delete for good');
  await alarmsBecome();
  expect(push.unregister).toHaveBeenCalledTimes(2);
});

test('an expired session keeps its alarms; the next person gets none of them, though the app dies midway', async () => {
  const {server, phone, push, alarmsBecome, restart} = await phoneInUse();
  server.expireSessions();
  const second = await server.signIn('second-person');
  await second.backend.saveReminder(randomUUID(), {
    type: 'other',
    title: 'Walk',
    fireAt: inDays(1),
  });
  await comeToForeground();
  await screen.findByText('Continue with Google');
  await alarmsBecome('Pills');
  expect(push.unregister).not.toHaveBeenCalled();

  push.unregister.mockReturnValueOnce(new Promise(() => {}));
  phone.identityProviders.google.signIn.mockResolvedValue({
    idToken: 'second-person',
  });
  await press('Continue with Google');
  await waitFor(() =>
    expect([...phone.rows.values()].join()).toMatch(
      /(?=.*Walk).*second-person/,
    ),
  );
  await alarmsBecome('Pills');

  await restart();
  await alarmsBecome('Walk');
  expect(push.unregister).toHaveBeenCalledTimes(2);
});

test('offline, alarms come from the saved list, and stay when there is none', async () => {
  const {phone, push, pending, alarmsBecome, restart} = await phoneInUse();
  await restart(() => {
    phone.device.online.set(false);
    pending.set([]);
  });
  await alarmsBecome('Pills');

  await restart(() =>
    [...phone.rows.keys()]
      .filter(key => key.startsWith('cache:'))
      .forEach(key => phone.rows.delete(key)),
  );
  fireEvent.press(await screen.findByLabelText('Reminders'));
  await screen.findByText('Check your connection, then try again.');
  expect(push.cancel).not.toHaveBeenCalled();
  await alarmsBecome('Pills');
});

test('a tap that starts the app opens the card, offline too', async () => {
  const {phone, pills, restart} = await phoneInUse();
  await restart(() => {
    phone.device.online.set(false);
    phone.notifications.onOpened = jest.fn().mockImplementationOnce(open => {
      Promise.resolve(pills.id).then(open);
    });
  });
  await screen.findByText('Got it');
  expect(screen.getByRole('heading', {name: 'Pills'})).toBeOnTheScreen();
});

test('in the foreground again, alarms follow another phone’s changes and the profile follows the permission', async () => {
  const {backend, phone, add, pills, alarmsBecome} = await phoneInUse();
  const pushEnabledBecomes = pushEnabled =>
    waitFor(async () =>
      expect(await backend.profile()).toMatchObject({pushEnabled}),
    );
  await pushEnabledBecomes(true);

  await add('Walk');
  await backend.deleteReminder(pills.id);
  for (const status of ['denied', 'granted']) {
    phone.notifications.checkPermission = async () => status;
    await comeToForeground();
    await pushEnabledBecomes(status === 'granted');
  }
  await alarmsBecome('Walk');
});

test('bookings confirmed while the app was closed are each offered once, and a rejection takes the alarm away', async () => {
  const {server, backend, bookConfirmed, alarmsBecome, restart} =
    await phoneInUse();
  let visit;
  await restart(async () => {
    await bookConfirmed(1);
    visit = await bookConfirmed(2);
  });
  await press('No thanks');
  await press('Set reminder');
  await press('Save');
  await alarmsBecome('Pills', expect.stringMatching(/^Visit at/));
  expect(await backend.reminders()).toContainEqual(
    expect.objectContaining({
      appointmentId: visit.id,
      facilityId: visit.facilityId,
      fireAt: new Date(Date.parse(visit.start) - 2 * HOUR_MS).toISOString(),
    }),
  );

  // Only the appointments are read again here.
  await press('Appointments');
  await server.staff.answer(visit.id, 'rejected');
  await act(async () =>
    screen.UNSAFE_getAllByProps({refreshing: false}).at(-1).props.onRefresh(),
  );
  await alarmsBecome('Pills');
  await press('Me');
  await screen.findByText('1 turned on');
});

test('an offer that was dismissed, or whose reminder was deleted, does not come back', async () => {
  const {backend, phone, add, bookConfirmed, alarmsBecome, restart} =
    await phoneInUse();
  const dismissed = await bookConfirmed(1);
  const taken = await add('Visit', {
    appointmentId: (await bookConfirmed(2)).id,
  });
  await comeToForeground();
  await alarmsBecome('Pills', 'Visit');
  await press('No thanks');
  await waitFor(() =>
    expect(phone.rows.get('state:reminderMarks')).toContain(dismissed.id),
  );

  await restart(() => backend.deleteReminder(taken.id));
  await alarmsBecome('Pills');
  expect(await screen.findAllByText('Confirmed')).toHaveLength(2);
  expect(screen.queryByText('Set reminder')).toBeNull();
});
