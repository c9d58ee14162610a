import {randomUUID} from 'node:crypto';
import {ApiError} from '../../../domain/contract/errors';
import {feedbackRequest} from '../../../domain/contract/feedback';
import {parseRequest} from '../../../domain/contract/parseRequest';
import {aFacility} from '../fixtures';
import {accountCalls, signIn} from './account';
import {appointmentCalls} from './appointments';
import {directoryCalls} from './directory';
import {favouriteCalls} from './favourites';
import {memberCalls} from './members';
import {reminderCalls} from './reminders';
import {staffOf} from './staff';
import {createStore} from './store';
import {waterCalls} from './water';

const PERSONAL = [
  accountCalls,
  appointmentCalls,
  favouriteCalls,
  memberCalls,
  reminderCalls,
  waterCalls,
];

/** Makes calls asynchronous and their replies copies, as a network would. */
const remote = (calls, run = (call, inputs) => call(...inputs)) =>
  Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      async (...inputs) => {
        const reply = run(call, inputs);
        return reply && JSON.parse(JSON.stringify(reply));
      },
    ]),
  );

const connectTo = store => credentials => {
  function account() {
    const found = store.sessions.get(credentials?.token);
    if (!found) {
      credentials?.onRefused();
      throw new ApiError('unauthorized', 'Sign in first');
    }
    return found;
  }

  const personal = Object.assign({}, ...PERSONAL.map(calls => calls(store)));
  return {
    ...remote(personal, (call, inputs) => call(account(), ...inputs)),
    ...remote({
      ...directoryCalls(store),
      signIn: request => signIn(store, request),
      signOut() {
        account();
        store.sessions.delete(credentials.token);
      },
      sendFeedback(request) {
        const userId = credentials && account().profile.id;
        const sent = {
          id: randomUUID(),
          ...parseRequest(feedbackRequest, request),
        };
        store.feedback.set(JSON.stringify(sent), {...sent, userId});
      },
    }),
  };
};

/** The whole API in memory, in the shape of `startTestServer`. Any ID token is accepted as its subject's name. */
export function createMemoryBackend({
  facilities = [],
  live = [],
  now = () => new Date(),
} = {}) {
  const store = createStore(
    facilities.map(overrides => aFacility(overrides)),
    live,
    now,
  );
  const connect = connectTo(store);

  return {
    connect,
    /** Change one in place, then call `refresh`. */
    facilities: store.facilities,
    refresh: async () => store.refresh(),
    staff: staffOf(store),
    guest: connect(null),
    async signIn(subject = randomUUID(), displayName = '林怡君') {
      const request = {provider: 'google', idToken: subject, displayName};
      const {token, profile} = await connect(null).signIn(request);
      return {token, profile, backend: connect({token, onRefused() {}})};
    },
    expireSessions: () => store.sessions.clear(),
    feedback: () => [...store.feedback.values()],
  };
}
