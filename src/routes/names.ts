import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {SearchFilters} from '../../domain/contract/search';

export type TabParams = {
  Home: undefined;
  PhoneBook: {q?: string} | undefined;
  Map: undefined;
  Appointments: undefined;
  Me: undefined;
};

/** Parameters are plain text, because each screen also has an address. A deep link can put anything in them. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RegionPicker: undefined;
  Search: Partial<Record<keyof SearchFilters, string>> | undefined;
  Clinic: {id: string};
  SignIn: undefined;
  Account: undefined;
  Booking: {facilityId: string; memberId?: string};
  Favourites: undefined;
  Diary: undefined;
  Family: undefined;
  MemberForm: {id?: string} | undefined;
  Reminders: undefined;
  ReminderForm:
    {id?: string; facilityId?: string; appointmentId?: string} | undefined;
  RefillForm: undefined;
  ReminderCard: {id: string};
  Feedback: {facilityName?: string} | undefined;
};

export const ROUTES: {[Name in keyof (TabParams & StackParams)]: Name} = {
  Tabs: 'Tabs',
  Home: 'Home',
  PhoneBook: 'PhoneBook',
  Map: 'Map',
  Appointments: 'Appointments',
  Me: 'Me',
  RegionPicker: 'RegionPicker',
  Search: 'Search',
  Clinic: 'Clinic',
  SignIn: 'SignIn',
  Account: 'Account',
  Booking: 'Booking',
  Favourites: 'Favourites',
  Diary: 'Diary',
  Family: 'Family',
  MemberForm: 'MemberForm',
  Reminders: 'Reminders',
  ReminderForm: 'ReminderForm',
  RefillForm: 'RefillForm',
  ReminderCard: 'ReminderCard',
  Feedback: 'Feedback',
};

const GUEST_ROUTES = [
  ROUTES.Tabs,
  ROUTES.RegionPicker,
  ROUTES.Search,
  ROUTES.Clinic,
  ROUTES.SignIn,
  ROUTES.Account,
];

/** A screen that needs an account. A guest who opens one sees Sign-in. */
export type PersonalRoute = Exclude<
  keyof StackParams,
  (typeof GUEST_ROUTES)[number]
>;

export const isPersonalRoute = (name: string): name is PersonalRoute =>
  !GUEST_ROUTES.some(route => route === name);

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
