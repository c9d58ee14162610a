import {randomUUID} from 'node:crypto';
import {outcome, tally, times} from './world';

const SUGGESTION = {kind: 'suggestion', message: '希望有夜間門診'};

export function accountContract(world) {
  test('a change touches only the fields given, and outlives the session', async () => {
    const subject = randomUUID();
    const {backend, profile} = await world.signIn(subject);
    await backend.changeProfile({pushEnabled: true});
    const changed = await backend.changeProfile({
      regionCode: 'HUA',
      displayName: undefined,
    });

    expect(changed).toEqual({...profile, regionCode: 'HUA', pushEnabled: true});
    expect(await backend.profile()).toEqual(changed);
    expect((await world.signIn(subject, '別名')).profile).toEqual(changed);
    expect(await outcome(backend.changeProfile({regionCode: 'XXX'}))).toBe(
      '400 invalid_request',
    );
  });

  test('first sign-ins that race make one account with one self member', async () => {
    const subject = randomUUID();
    const phones = await Promise.all(times(5, () => world.signIn(subject)));
    expect(new Set(phones.map(({profile}) => profile.id)).size).toBe(1);
    expect(await phones[0].backend.members()).toHaveLength(1);
  });

  test('signing out ends that session alone', async () => {
    const subject = randomUUID();
    const phone = await world.signIn(subject);
    const tablet = await world.signIn(subject);
    await phone.backend.signOut();
    expect(await outcome(phone.backend.profile())).toBe('401 unauthorized');
    expect(await outcome(tablet.backend.profile())).toBe('ok');
  });

  test('deletion ends every session, and a new sign-in starts empty', async () => {
    const subject = randomUUID();
    const phone = await world.signUpFamily(subject);
    const tablet = await world.signIn(subject);
    await phone.backend.deleteAccount();

    expect(
      await tally([phone.backend.profile(), tablet.backend.members()]),
    ).toEqual({'401 unauthorized': 2});
    const {backend, profile} = await world.signIn(subject);
    expect(profile.id).not.toBe(phone.profile.id);
    expect(await backend.members()).toHaveLength(1);
    expect(await backend.favourites()).toEqual([]);
    expect(await backend.appointments()).toEqual([]);
  });

  test('anyone can send feedback, but not under a dead token', async () => {
    const {backend} = await world.signIn();
    expect(await outcome(world.guest.sendFeedback(SUGGESTION))).toBe('ok');
    expect(await outcome(backend.sendFeedback(SUGGESTION))).toBe('ok');
    await backend.signOut();
    expect(await outcome(backend.sendFeedback(SUGGESTION))).toBe(
      '401 unauthorized',
    );
  });

  test('a message is 1 to 1000 characters', async () => {
    const send = message =>
      outcome(world.guest.sendFeedback({...SUGGESTION, message}));
    expect(await send('𠀋'.repeat(1000))).toBe('ok');
    for (const message of ['　', '字'.repeat(1001), 'a\0b']) {
      expect(await send(message)).toBe('400 invalid_request');
    }
  });
}
