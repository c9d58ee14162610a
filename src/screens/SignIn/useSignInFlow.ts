import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useSignIn} from '../../network/account/useSignIn';
import {isPersonalRoute, ROUTES} from '../../routes/names';
import {useOpenTab} from '../../routes/useOpenTab';
import {useDeviceDispatch} from '../../shared/redux/hooks';
import {intentCleared, intentHeld} from '../../shared/redux/intent';

/** Where Sign-in leads: Home with the person's intent in hand, or back to what a guest may see. */
export function useSignInFlow() {
  const navigation = useNavigation();
  const route = useRoute();
  const openTab = useOpenTab();
  const dispatch = useDeviceDispatch();
  const succeeded = useRef(false);

  // A star or a glass given up on now must not be carried out at some later sign-in.
  useEffect(
    () => () => {
      if (route.name === ROUTES.SignIn && !succeeded.current) {
        dispatch(intentCleared());
      }
    },
    [dispatch, route.name],
  );

  const signIn = useSignIn(() => {
    succeeded.current = true;
    if (isPersonalRoute(route.name)) {
      dispatch(
        intentHeld({kind: 'open', route: route.name, params: route.params}),
      );
    }
    openTab({screen: ROUTES.Home});
  });

  const stayGuest = () => {
    const routes = navigation.getState()?.routes ?? [];
    const firstBarred = routes.findIndex(
      ({name}) => name === ROUTES.SignIn || isPersonalRoute(name),
    );
    navigation.dispatch(StackActions.pop(routes.length - firstBarred));
  };

  return {signIn, stayGuest};
}
