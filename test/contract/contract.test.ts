import {createMemoryBackend} from '../support/memoryBackend';
import {startTestServer} from '../support/server';
import {accountContract} from './account';
import {bookingContract} from './booking';
import {cancellingContract} from './cancelling';
import {directoryContract} from './directory';
import {favouritesContract} from './favourites';
import {membersContract} from './members';
import {privacyContract} from './privacy';
import {remindersContract} from './reminders';
import {waterContract} from './water';
import {setUpWorld} from './world';

describe.each([
  ['the in-memory backend', createMemoryBackend],
  ['the server', startTestServer],
])('%s', (_, start) => {
  const world = setUpWorld(start);

  describe('directory', () => directoryContract(world));
  describe('account', () => accountContract(world));
  describe('members', () => membersContract(world));
  describe('water', () => waterContract(world));
  describe('favourites', () => favouritesContract(world));
  describe('booking', () => bookingContract(world));
  describe('giving up a place', () => cancellingContract(world));
  describe('reminders', () => remindersContract(world));
  describe('privacy', () => privacyContract(world));
});
