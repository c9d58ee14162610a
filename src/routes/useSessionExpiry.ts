import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useFinishDeletion} from '../network/account/useDeleteAccount';
import {useToast} from '../shared/messages/toasts';
import {useDeviceStore} from '../shared/redux/hooks';
import {useSession} from '../shared/session/useSession';
import {isPersonalRoute, ROUTES} from './names';

/** A refused token leads to Sign-in, unless it shows that a deletion whose reply was lost went through. */
export function useSessionExpiry() {
  const {t} = useTranslation();
  const {expired} = useSession();
  const navigation = useNavigation();
  const store = useDeviceStore();
  const toast = useToast();
  const finishDeletion = useFinishDeletion();

  const onExpiry = useEffectEvent(async () => {
    const top = navigation.getState()?.routes.at(-1);
    if (store.getState().account.deletionUnanswered) {
      const {stillLinked} = await finishDeletion();
      const unlink = stillLinked
        ? `\n${t(`account.deletion.unlink.${stillLinked}`)}`
        : '';
      toast({text: t('account.deletion.done') + unlink});
    } else if (top && !isPersonalRoute(top.name)) {
      // On a personal screen, AccountGate already shows it.
      navigation.navigate(ROUTES.SignIn);
    }
  });

  useEffect(() => {
    if (expired) {
      void onExpiry();
    }
  }, [expired]);
}
