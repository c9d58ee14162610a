import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../routes/names';
import {useDeviceDispatch} from '../redux/hooks';
import {intentCleared, intentHeld, type Intent} from '../redux/intent';

/** Opens Sign-in for a guest, holding on to what they were doing. */
export function useAskToSignIn() {
  const navigation = useNavigation();
  const dispatch = useDeviceDispatch();
  return (intent?: Intent) => {
    dispatch(intent ? intentHeld(intent) : intentCleared());
    navigation.navigate(ROUTES.SignIn);
  };
}
