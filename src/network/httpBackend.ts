import type {AxiosRequestConfig} from 'axios';
import type {ConnectBackend} from './Backend';
import {AS_TEXT, createHttpClient, type HttpOptions} from './httpClient';

const NOT_MODIFIED = 304;

/** Builds a path whose values stay values, whatever a deep link put in them. */
const path = (parts: TemplateStringsArray, ...values: string[]) =>
  String.raw(parts, ...values.map(encodeURIComponent));

/** The real backend: Zhenhao's server over HTTP. */
export const httpBackend =
  (options: HttpOptions): ConnectBackend =>
  credentials => {
    const client = createHttpClient(options, credentials);
    const get = async <Reply>(url: string, config?: AxiosRequestConfig) =>
      (await client.get<Reply>(url, config)).data;
    const list = async <Item>(url: string, config?: AxiosRequestConfig) =>
      (await get<{items: Item[]}>(url, config)).items;
    const send = async <Reply>(method: string, url: string, data?: object) =>
      (await client.request<Reply>({method, url, data})).data;

    return {
      regions: () => list('/regions'),
      async phoneBook(region, etag) {
        const reply = await client.get<string>(
          path`/regions/${region}/phone-book`,
          {
            headers: etag ? {'If-None-Match': etag} : {},
            ...AS_TEXT,
            // The largest region takes far longer than 10 s on one bar of signal.
            timeout: 90_000,
            validateStatus: status => status === 200 || status === NOT_MODIFIED,
          },
        );
        return reply.status === NOT_MODIFIED
          ? null
          : {etag: String(reply.headers.etag ?? ''), json: reply.data};
      },
      liveListings: region => list(path`/regions/${region}/live`),
      search: (params, signal) => get('/facilities', {params, signal}),
      markers: (params, signal) => list('/markers', {params, signal}),
      facility: id => get(path`/facilities/${id}`),
      queue: async id =>
        (await client.get(path`/facilities/${id}/queue`)).data.queue,
      slots: (id, params) => list(path`/facilities/${id}/slots`, {params}),

      signIn: request => send('POST', '/auth/session', request),
      signOut: () => send('DELETE', '/auth/session'),
      profile: () => get('/account'),
      changeProfile: change => send('PATCH', '/account', change),
      deleteAccount: () => send('DELETE', '/account'),

      appointments: () => list('/appointments'),
      book: request => send('POST', '/appointments', request),
      cancelAppointment: id => send('POST', path`/appointments/${id}/cancel`),

      favourites: () => list('/favourites'),
      addFavourite: id => send('PUT', path`/favourites/${id}`),
      removeFavourite: id => send('DELETE', path`/favourites/${id}`),
      setPins: (facilityIds, knownPins) =>
        send('PUT', '/pins', {facilityIds, knownPins}),

      reminders: () => list('/reminders'),
      saveReminder: (id, draft) => send('PUT', path`/reminders/${id}`, draft),
      deleteReminder: id => send('DELETE', path`/reminders/${id}`),

      members: () => list('/members'),
      addMember: member => send('POST', '/members', member),
      changeMember: (id, change) => send('PATCH', path`/members/${id}`, change),
      deleteMember: id => send('DELETE', path`/members/${id}`),

      waterEntries: params => list('/water-entries', {params}),
      sendWaterEntries: entries => send('POST', '/water-entries', {entries}),
      deleteWaterEntry: id => send('DELETE', path`/water-entries/${id}`),

      sendFeedback: feedback => send('POST', '/feedback', feedback),
    };
  };
