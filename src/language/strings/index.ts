import {account} from './account';
import {appointments} from './appointments';
import {booking} from './booking';
import {clinic} from './clinic';
import {calendar, common, failure} from './common';
import {facility} from './facility';
import {family} from './family';
import {favourites} from './favourites';
import {feedback} from './feedback';
import {home, region} from './home';
import {map} from './map';
import {me, signIn} from './me';
import {phoneBook} from './phoneBook';
import {reminders} from './reminders';
import {search} from './search';
import {water} from './water';

export const STRINGS = {
  account,
  appointments,
  booking,
  calendar,
  clinic,
  common,
  facility,
  failure,
  family,
  favourites,
  feedback,
  home,
  map,
  me,
  phoneBook,
  region,
  reminders,
  search,
  signIn,
  water,
};
