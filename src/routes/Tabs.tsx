import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {AppointmentsScreen} from '../screens/Appointments/AppointmentsScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {MapScreen} from '../screens/Map/MapScreen';
import {MeScreen} from '../screens/Me/MeScreen';
import {PhoneBookScreen} from '../screens/PhoneBook/PhoneBookScreen';
import {useDeviceState} from '../shared/redux/hooks';
import {BackgroundWork} from './BackgroundWork';
import {ROUTES, type TabParams} from './names';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  const departures = useDeviceState(state => state.departures);
  return (
    <>
      <Tab.Navigator
        tabBar={renderTabBar}
        backBehavior="history"
        screenOptions={{headerShown: false}}>
        <Tab.Screen name={ROUTES.Home} component={HomeScreen} />
        <Tab.Group navigationKey={String(departures)}>
          <Tab.Screen name={ROUTES.PhoneBook} component={PhoneBookScreen} />
          <Tab.Screen name={ROUTES.Map} component={MapScreen} />
        </Tab.Group>
        <Tab.Screen name={ROUTES.Appointments} component={AppointmentsScreen} />
        <Tab.Screen name={ROUTES.Me} component={MeScreen} />
      </Tab.Navigator>
      <BackgroundWork />
    </>
  );
}
