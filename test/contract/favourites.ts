import {favourite} from '../../domain/contract/favourite';
import {pinnedIds} from '../../domain/favourites';
import {inHours, outcome, tally} from './world';

export function favouritesContract(world) {
  async function fanOf(ids) {
    const {backend} = await world.signIn();
    for (const id of ids) {
      await backend.addFavourite(id);
    }
    return backend;
  }
  const pinsOf = async backend => pinnedIds(await backend.favourites());

  test('pins come first in their order, then the newest', async () => {
    const [a, b, c, d] = world.pharmacyIds;
    const backend = await fanOf([a, b, c, d]);
    await backend.setPins([c, a]);
    world.setClock(inHours(1));
    await backend.addFavourite(a);
    await backend.addFavourite(b);

    const list = await backend.favourites();
    expect(list).toEqual(favourite.array().parse(list));
    expect(list).toMatchObject([
      {facilityId: c, pinned: true, pinOrder: 0},
      {facilityId: a, pinned: true, pinOrder: 1},
      {facilityId: d, pinned: false, pinOrder: null},
      {facilityId: b, addedAt: inHours(0)},
    ]);
  });

  test('unfavouriting unpins, and can be repeated', async () => {
    const [a, b] = world.pharmacyIds;
    const backend = await fanOf([a, b]);
    await backend.setPins([a, b]);
    await backend.removeFavourite(a);
    await backend.removeFavourite(a);
    await backend.addFavourite(a);

    expect(await backend.favourites()).toMatchObject([
      {facilityId: b, pinOrder: 0},
      {facilityId: a, pinned: false},
    ]);
    await backend.setPins([]);
    expect(await pinsOf(backend)).toEqual([]);
  });

  test('a refused change leaves the pins as they were', async () => {
    const nine = world.pharmacyIds.slice(0, 9);
    const backend = await fanOf(nine);
    const pin = ids => outcome(backend.setPins(ids));
    await pin(nine.slice(1));

    expect(await pin(nine)).toBe('422 pin_limit');
    expect(await pin([world.clinic.id])).toBe('422 not_a_favourite');
    expect(await pin([nine[0], nine[0]])).toBe('400 invalid_request');
    expect(await outcome(backend.addFavourite('0000'))).toBe('404 not_found');
    expect(await pinsOf(backend)).toEqual(nine.slice(1));
  });

  test('of two phones racing for the eighth pin, one is told to unpin first', async () => {
    const [a, b, , ...seven] = world.pharmacyIds;
    const backend = await fanOf(world.pharmacyIds);
    await backend.setPins(seven);

    expect(
      await tally([a, b].map(id => backend.setPins([...seven, id], seven))),
    ).toEqual({ok: 1, '422 pin_limit': 1});
    expect(await pinsOf(backend)).toHaveLength(8);
  });

  test('whole lists that race never mix', async () => {
    const backend = await fanOf(world.pharmacyIds);
    const lists = [0, 1, 2].map(n => world.pharmacyIds.slice(n, n + 8));
    await Promise.all(lists.map(list => backend.setPins(list)));
    expect(lists).toContainEqual(await pinsOf(backend));
  });

  test('a favourite carries its queue, and stays once it has closed down', async () => {
    const {clinic, closed, staff} = world;
    await staff.setQueue(clinic.id, {nowServing: 21});
    await staff.setQueue(closed.id, {nowServing: 4});
    const backend = await fanOf([closed.id, clinic.id]);

    expect(await backend.favourites()).toMatchObject([
      {
        facility: {name: clinic.name, bookingEnabled: true},
        queue: {nowServing: 21},
      },
      {facility: {closed: true, bookingEnabled: false}, queue: null},
    ]);
  });
}
