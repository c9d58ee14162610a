import type {LinkingOptions} from '@react-navigation/native';
import {ROUTES, type StackParams} from './names';

/** Each screen's address, as in zhenhao://places/0421040011. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['zhenhao://'],
  config: {
    // Back from a linked screen leads to Home, not out of the app.
    initialRouteName: ROUTES.Tabs,
    screens: {
      Tabs: {
        screens: {
          Home: '',
          PhoneBook: 'phone-book',
          Map: 'map',
          Appointments: 'appointments',
          Me: 'me',
        },
      },
      RegionPicker: 'region',
      Search: 'search',
      Clinic: 'places/:id',
      SignIn: 'sign-in',
      Account: 'account',
      Booking: 'places/:facilityId/book',
      Favourites: 'favourites',
      Diary: 'diary',
      Family: 'family',
      MemberForm: 'family/member',
      Reminders: 'reminders',
      ReminderForm: 'reminders/edit',
      RefillForm: 'reminders/refill',
      ReminderCard: 'reminders/due/:id',
      Feedback: 'feedback',
    },
  },
};
