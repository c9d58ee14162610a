import type {Route} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {useSession} from '../shared/session/useSession';
import {isPersonalRoute} from './names';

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
