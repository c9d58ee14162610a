import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {NoReplyError} from '../../src/network/failure';
import {syncWater} from '../../src/network/water/syncWater';
import {createDeviceStore} from '../../src/shared/redux/store';
import {
  queueLength,
  waterLogged,
  waterQueueOf,
  waterUndone,
  withQueue,
} from '../../src/shared/redux/waterQueue';
import {createMemoryBackend} from '../support/memoryBackend';
import {memoryPhone} from '../support/memoryPhone';

const idsOf = entries => entries.map(({id}) => id).sort();

/** A phone's real store and sync, over a line on which each request and reply waits to be let through or lost. */
async function startPhone(server) {
  const {storage} = memoryPhone(server);
  const phone = {stored: [], inTransit: [], failures: []};
  const transit = () =>
    new Promise((pass, lose) => phone.inTransit.push({pass, lose}));
  const overLine = call => async input => {
    await transit();
    const reply = await call(input);
    await transit();
    return reply;
  };

  phone.signIn = async () => Object.assign(phone, await server.signIn('owner'));
  phone.queue = () => waterQueueOf(phone.store.getState(), phone.profile.id);
  phone.shown = () => withQueue(phone.stored, phone.queue());

  phone.deliver = async arrives => {
    const message = phone.inTransit.shift();
    message?.[arrives ? 'pass' : 'lose'](new NoReplyError('timeout'));
    await new Promise(setImmediate);
  };

  phone.sync = () => {
    // The query that runs a sync lets only one be under way.
    if (phone.inTransit.length === 0) {
      const backend = Object.fromEntries(
        Object.entries(phone.backend).map(([name, call]) => [
          name,
          overLine(call),
        ]),
      );
      syncWater({
        backend,
        store: phone.store,
        userId: phone.profile.id,
        onRound: stored => (phone.stored = stored),
      }).catch(error => phone.failures.push(error.code));
    }
  };

  phone.restart = async () => {
    await phone.persistor?.flush();
    phone.inTransit = [];
    Object.assign(phone, createDeviceStore(storage));
    await new Promise(resolve =>
      phone.persistor.subscribe(
        () => phone.persistor.getState().bootstrapped && resolve(),
      ),
    );
  };

  phone.syncFully = async () => {
    for (phone.sync(); phone.inTransit.length > 0;) {
      await phone.deliver(true);
    }
  };

  await phone.signIn();
  await phone.restart();
  return phone;
}

const STEPS = {
  log: 4,
  logForDeletedMember: 1,
  undo: 3,
  sync: 4,
  deliver: 12,
  lose: 2,
  restart: 1,
  expire: 1,
  signIn: 2,
};
const step = fc.record({
  act: fc.oneof(
    ...Object.entries(STEPS).map(([act, weight]) => ({
      arbitrary: fc.constant(act),
      weight,
    })),
  ),
  phoneIndex: fc.nat(1),
  pick: fc.nat(20),
});

test('no entry is lost or doubled, whatever happens to two phones and their line', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 30, maxLength: 90, size: 'max'}),
      async steps => {
        const server = createMemoryBackend();
        const phones = [await startPhone(server), await startPhone(server)];
        const userId = phones[0].profile.id;
        const [self] = await phones[0].backend.members();
        const kept = new Map();

        for (const {act, phoneIndex, pick} of steps) {
          const phone = phones[phoneIndex];
          const log = memberId => {
            const entry = {
              id: randomUUID(),
              memberId,
              ml: 150,
              loggedAt: new Date().toISOString(),
            };
            phone.store.dispatch(waterLogged({userId, entry}));
            return entry.id;
          };
          await {
            ...phone,
            log: () => kept.set(log(self.id), phone),
            logForDeletedMember: () => log(randomUUID()),
            undo() {
              const {id} = phone.shown()[pick % phone.shown().length] ?? {};
              if (id) {
                phone.store.dispatch(waterUndone({userId, id}));
                kept.delete(id);
              }
            },
            deliver: () => phone.deliver(true),
            lose: () => phone.deliver(false),
            expire: server.expireSessions,
          }[act]();

          const own = [...kept.keys()]
            .filter(id => kept.get(id) === phone)
            .sort();
          expect(idsOf(phone.shown()).filter(id => own.includes(id))).toEqual(
            own,
          );
        }

        for (const phone of [...phones, ...phones]) {
          await phone.syncFully();
          await phone.signIn();
          await phone.syncFully();
        }
        const expected = [...kept.keys()].sort();
        expect(idsOf(await phones[0].backend.waterEntries({}))).toEqual(
          expected,
        );
        for (const phone of phones) {
          expect(idsOf(phone.shown())).toEqual(expected);
          expect(queueLength(phone.queue())).toBe(0);
          expect(['timeout', 'unauthorized']).toEqual(
            expect.arrayContaining(phone.failures),
          );
          await phone.persistor.flush();
        }
      },
    ),
  );
});
