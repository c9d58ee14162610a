import {useNavigation, type Route} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {useSession} from '../shared/session/useSession';
import {isPersonalRoute, ROUTES} from './names';

interface Props {
  route: Route<string>;
  children: ReactElement;
}

/** Shows a guest Sign-in in place of a personal screen, however they came to it. */
export function AccountGate({route, children}: Props) {
  const {userId} = useSession();
  return userId === null && isPersonalRoute(route.name) ? (
    <SignInScreen />
  ) : (
    children
  );
}

export function useSignInOnExpiry() {
  const {expired} = useSession();
  const navigation = useNavigation();
  useEffect(() => {
    const top = navigation.getState()?.routes.at(-1);
    // The gate already covers a personal screen.
    if (expired && top && !isPersonalRoute(top.name)) {
      navigation.navigate(ROUTES.SignIn);
    }
  }, [expired, navigation]);
}
