import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import {ROUTES, type TabParams} from './names';

/** Goes to a tab from anywhere, closing the screens above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (tab: NavigatorScreenParams<TabParams>) =>
    navigation.navigate(ROUTES.Tabs, tab, {pop: true});
}
