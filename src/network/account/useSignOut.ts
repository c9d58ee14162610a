import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../shared/messages/questions';
import {useDeviceState} from '../../shared/redux/hooks';
import {queueLength} from '../../shared/redux/waterQueue';
import {useServices} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {useWaterQueue} from '../water/useWaterQuery';
import {providerOf} from './providerOf';

/** Asks, then signs out. The device is cleared even when the server cannot be told. Null when the device holds nobody. */
export function useSignOut() {
  const {t} = useTranslation();
  const {identityProviders} = useServices();
  const session = useSession();
  const profile = useDeviceState(({account}) => account.profile);
  const provider = providerOf(profile);
  const confirm = useConfirm();
  const count = queueLength(useWaterQueue());

  const signOut = async () => {
    const confirmed = await confirm({
      title: t('account.signOut.question'),
      message:
        count > 0
          ? t('account.signOut.unsent', {count})
          : t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
    if (confirmed) {
      void Promise.allSettled([
        session.backend.signOut(),
        provider && identityProviders[provider]?.signOut(),
      ]);
      await session.end();
    }
  };
  // After an expired session, the person's alarms and recent calls are still here to clear.
  return profile && signOut;
}
