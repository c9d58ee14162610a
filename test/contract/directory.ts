import {inHours, outcome} from './world';

export function directoryContract(world) {
  test('regions say which are live', async () => {
    const regions = await world.guest.regions();
    expect(regions).toHaveLength(22);
    expect(regions.filter(region => region.live)).toMatchObject([
      {code: 'TNN', name: '臺南市'},
    ]);
  });

  test('search, the listings and the queue show what staff publish', async () => {
    const {guest, clinic, staff} = world;
    const queue = {
      session: 'evening',
      nowServing: 7,
      open: true,
      updatedAt: inHours(0),
    };
    await staff.setQueue(clinic.id, queue);

    expect(
      await guest.search({q: '安心', lat: clinic.lat, lng: clinic.lng}),
    ).toEqual({
      items: [
        {...clinic, distanceKm: 0, queue: {...queue, facilityId: clinic.id}},
      ],
      page: 1,
      hasMore: false,
    });
    expect(await guest.queue(clinic.id)).toMatchObject(queue);
    const listings = await guest.liveListings('TNN');
    expect(listings).toHaveLength(2);
    expect(listings).toContainEqual({
      facilityId: world.bookingOff.id,
      bookingEnabled: false,
      queue: null,
    });
  });

  test('a region shows online data only while it is live', async () => {
    const {guest, notLive, staff} = world;
    await staff.setQueue(notLive.id, {nowServing: 3});
    await staff.addNews(notLive.id, {
      text: '一般公告',
      publishedAt: inHours(-1),
    });
    await staff.addNews(notLive.id, {
      text: '今日休診',
      pinned: true,
      publishedAt: inHours(-2),
    });
    await staff.addNews(notLive.id, {
      text: '尚未發布',
      publishedAt: inHours(1),
    });
    await world.addSlot(0.25, 3, notLive);
    await world.addSlot(16.5, 3, notLive);
    const page = async () => ({
      ...(await guest.facility(notLive.id)),
      queue: await guest.queue(notLive.id),
      slots: await guest.slots(notLive.id, {date: '2027-03-14'}),
    });

    await staff.setLive('KHH');
    await world.refresh();
    expect(await page()).toMatchObject({
      bookingEnabled: true,
      news: [{text: '今日休診'}, {text: '一般公告'}],
      queue: {nowServing: 3},
      slots: [{start: inHours(0.25), capacity: 3, booked: 0}],
    });

    await staff.setLive('KHH', false);
    await world.refresh();
    expect(await page()).toMatchObject({
      listed: false,
      bookingEnabled: false,
      news: [],
      queue: null,
      slots: [],
    });
  });

  test('a phone book is sent only when the copy is out of date', async () => {
    const {etag, json} = await world.guest.phoneBook('TNN');
    expect(json).toContain('安心牙醫診所');
    expect(await world.guest.phoneBook('TNN', etag)).toBeNull();
  });

  test('markers hold every match in view', async () => {
    const view = {west: 120, south: 22.8, east: 120.4, north: 23.2, zoom: 11};
    const markers = await world.guest.markers({...view, type: 'pharmacy'});
    expect(markers).toMatchObject([{count: 10}]);
  });

  test('an unknown place and a malformed search are refused', async () => {
    expect(await outcome(world.guest.facility('0000'))).toBe('404 not_found');
    expect(await outcome(world.guest.search({page: 0}))).toBe(
      '400 invalid_request',
    );
  });
}
