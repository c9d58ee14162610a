import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {
  OPEN_ROUTES,
  PERSONAL_ROUTES,
  successStatus,
} from '../../../scripts/apiReference/routes';
import {writeReference} from '../../../scripts/apiReference/writeReference';
import {createApi} from '../../../server/api';
import {call, refusal} from '../../support/call';
import {startTestServer} from '../../support/server';
import {badValueFor} from './badValues';

const ROUTES = {...OPEN_ROUTES, ...PERSONAL_ROUTES};
const ANY_ROUTES_ERRORS = ['invalid_request', 'not_found', 'too_large'];
const RUNS_PER_FIELD = 8;
const CLINIC = '3521000001';
const TOMORROW = '2027-03-02T01:00:00Z';

/** A repeat would be answered before its fields reach a table. */
const FORGET_LAST_TRY = {
  'POST /auth/session': 'DELETE FROM used_id_tokens',
  'POST /appointments': 'DELETE FROM appointments',
  'POST /members': 'DELETE FROM members WHERE NOT is_self',
  'POST /water-entries': 'DELETE FROM water_entries',
};

let server;
beforeAll(async () => {
  server = await startTestServer({
    facilities: [{id: CLINIC, listed: true, bookingEnabled: true}],
    live: ['TNN'],
    now: () => new Date('2027-03-01T01:00:00Z'),
  });
  await server.staff.setQueue(CLINIC);
  await server.staff.addNews(CLINIC, {text: '流感疫苗開打'});
});
afterAll(() => server.stop());

/** A new account with one record of each kind, and a request that the route takes from it. */
async function validRequestTo(route) {
  const {token, backend} = await server.signIn();
  const id = randomUUID();
  const slotId = await server.staff.addSlot(CLINIC, {start: TOMORROW});
  const member = {name: '媽媽', weightKg: 58, goalMl: 1500};
  const booking = {id, slotId, memberId: id};
  const entries = [{id, memberId: id, ml: 250, loggedAt: TOMORROW}];
  const reminder = {
    type: 'appointment',
    facilityId: CLINIC,
    appointmentId: id,
    title: '回診',
    fireAt: TOMORROW,
    repeatDays: 1,
    wallClock: '2027-03-02T09:00',
    note: '帶健保卡',
    active: true,
  };
  await backend.addMember({id, ...member});
  await backend.book(booking);
  await backend.sendWaterEntries(entries);
  await backend.addFavourite(CLINIC);
  await backend.saveReminder(id, reminder);

  const filters = {
    q: '晴禾',
    type: 'clinic',
    specialty: '兒科',
    region: 'TNN',
    openNow: false,
    booking: true,
  };
  const person = {displayName: '林', regionCode: 'TNN'};
  const proof = await server.issuer.issue({provider: 'line', subject: id});
  const query = {
    'GET /facilities': {...filters, page: 1, lat: 23, lng: 120.2},
    'GET /facilities/:id/slots': {date: '2027-03-02', days: 2},
    'GET /markers': {
      ...filters,
      west: 120,
      south: 22,
      east: 121,
      north: 24,
      zoom: 12,
    },
    'GET /water-entries': {
      memberId: id,
      from: TOMORROW,
      to: '2028-01-01T00:00:00Z',
    },
  }[route];
  const body = {
    'POST /auth/session': {provider: 'line', ...proof, ...person},
    'POST /feedback': {
      id,
      kind: 'missingClinic',
      facilityName: '晴禾',
      regionCode: 'TNN',
      message: '找不到',
    },
    'PATCH /account': {...person, pushEnabled: true},
    'POST /appointments': booking,
    'PUT /pins': {facilityIds: [CLINIC], knownPins: [CLINIC]},
    'PUT /reminders/:id': reminder,
    'POST /members': {id, ...member},
    'PATCH /members/:id': member,
    'POST /water-entries': {entries},
  }[route];
  const parameter = route.includes(':code')
    ? 'TNN'
    : /facilit/.test(route)
      ? CLINIC
      : id;

  const input = {
    ...(route.includes(':') && {parameter}),
    ...(query && {query}),
    ...(body && {body}),
  };
  return {token, input};
}

/** Unlike encodeURIComponent, this lets a lone surrogate through, as broken UTF-8. */
const percentEncode = value =>
  (typeof value === 'object' ? JSON.stringify(value) : String(value)).replace(
    /\W/gu,
    character =>
      character.isWellFormed() ? encodeURIComponent(character) : '%ED%A0%80',
  );

function send(route, token, {parameter, query, body}) {
  const pairs = Object.entries(query ?? {}).flatMap(([name, values]) =>
    [values].flat().map(value => `${name}=${percentEncode(value)}`),
  );
  const address = route.replace(
    /:\w+/,
    () => percentEncode(parameter) || '%20',
  );
  return call(server, `${address}?${pairs.join('&')}`, {token, json: body});
}

/** Arbitrary copies of `value`, one arbitrary for each of its parts that can be spoilt. */
const spoilings = value =>
  Object.entries(value).flatMap(([key, part]) =>
    [
      ...(key === 'query' ? [] : [badValueFor(part)]),
      ...(typeof part === 'object' ? spoilings(part) : []),
    ].map(spoilt =>
      spoilt.map(bad =>
        Array.isArray(value) ? [bad] : {...value, [key]: bad},
      ),
    ),
  );

test('docs/api.md is current: `npm run docs:api` writes it', () => {
  expect(readFileSync('docs/api.md', 'utf8')).toBe(writeReference());
});

test('the reference lists exactly the routes that are mounted', async () => {
  const routesIn = ({stack = []}) =>
    stack.flatMap(({route, handle}) =>
      route
        ? Object.keys(route.methods).map(
            method => `${method.toUpperCase()} ${route.path}`,
          )
        : routesIn(handle),
    );
  const api = await createApi(server.context);
  await api.close();
  expect(routesIn(api.app.router).sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.entries(ROUTES))(
  '%s answers as documented, and refuses bad input with a message',
  async (route, documented) => {
    const {token, input} = await validRequestTo(route);
    const expectSuccess = ({status, body}) => {
      expect(status).toBe(successStatus(documented));
      expect(documented.reply?.parse(body)).toEqual(body);
    };

    const asGuest = await send(route, undefined, input);
    if (route in OPEN_ROUTES) {
      expectSuccess(asGuest);
    } else {
      expect(asGuest).toMatchObject(refusal(401, 'unauthorized'));
      expectSuccess(await send(route, token, input));
    }

    const errors = [...ANY_ROUTES_ERRORS, ...(documented.errors ?? [])];
    const fields = spoilings(input);
    if (fields.length === 0) {
      return;
    }
    await fc.assert(
      fc.asyncProperty(fc.oneof(...fields), async spoilt => {
        if (route in FORGET_LAST_TRY) {
          await server.db.query(FORGET_LAST_TRY[route]);
        }
        const {status, body} = await send(route, token, spoilt);
        if (status !== successStatus(documented)) {
          expect(errors).toContain(body.error.code);
          expect(body.error.message).toMatch(/\w/);
        }
      }),
      {numRuns: fields.length * RUNS_PER_FIELD},
    );
  },
);
