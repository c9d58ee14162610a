import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentProps} from 'react';
import {StatusBar} from 'react-native';
import {AccountScreen} from '../screens/Account/AccountScreen';
import {BookingScreen} from '../screens/Booking/BookingScreen';
import {ClinicScreen} from '../screens/Clinic/ClinicScreen';
import {DiaryScreen} from '../screens/Diary/DiaryScreen';
import {FamilyScreen} from '../screens/Family/FamilyScreen';
import {FavouritesScreen} from '../screens/Favourites/FavouritesScreen';
import {FeedbackScreen} from '../screens/Feedback/FeedbackScreen';
import {MemberFormScreen} from '../screens/MemberForm/MemberFormScreen';
import {RefillFormScreen} from '../screens/RefillForm/RefillFormScreen';
import {RegionPickerScreen} from '../screens/RegionPicker/RegionPickerScreen';
import {ReminderCardScreen} from '../screens/ReminderCard/ReminderCardScreen';
import {ReminderFormScreen} from '../screens/ReminderForm/ReminderFormScreen';
import {RemindersScreen} from '../screens/Reminders/RemindersScreen';
import {SearchScreen} from '../screens/Search/SearchScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {useTheme} from '../styles/theme';
import {AccountGate} from './AccountGate';
import {linking} from './linking';
import {ROUTES, type StackParams} from './names';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

const renderGate = (props: ComponentProps<typeof AccountGate>) => (
  <AccountGate {...props} />
);

export function Navigation() {
  const {dark, colors} = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{enabled: false}}
      theme={{...base, colors: {...base.colors, background: colors.page}}}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator
        screenLayout={renderGate}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name={ROUTES.Tabs} component={Tabs} />
        <Stack.Screen
          name={ROUTES.RegionPicker}
          component={RegionPickerScreen}
        />
        <Stack.Screen name={ROUTES.Search} component={SearchScreen} />
        <Stack.Screen name={ROUTES.Clinic} component={ClinicScreen} />
        <Stack.Screen name={ROUTES.SignIn} component={SignInScreen} />
        <Stack.Screen name={ROUTES.Account} component={AccountScreen} />
        <Stack.Screen name={ROUTES.Booking} component={BookingScreen} />
        <Stack.Screen name={ROUTES.Favourites} component={FavouritesScreen} />
        <Stack.Screen name={ROUTES.Diary} component={DiaryScreen} />
        <Stack.Screen name={ROUTES.Family} component={FamilyScreen} />
        <Stack.Screen name={ROUTES.MemberForm} component={MemberFormScreen} />
        <Stack.Screen name={ROUTES.Reminders} component={RemindersScreen} />
        <Stack.Screen
          name={ROUTES.ReminderForm}
          component={ReminderFormScreen}
        />
        <Stack.Screen name={ROUTES.RefillForm} component={RefillFormScreen} />
        <Stack.Screen
          name={ROUTES.ReminderCard}
          component={ReminderCardScreen}
        />
        <Stack.Screen name={ROUTES.Feedback} component={FeedbackScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
