import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import type {Provider} from '../../../domain/contract/account';
import {useRegion} from '../../shared/redux/hooks';
import {useServices} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {NoReplyError} from '../failure';

/** Trades a provider's ID token for a session. Cancelling at the provider, or leaving before the reply, does nothing. */
export function useSignIn(onSignedIn: () => void) {
  const {connectBackend, device, identityProviders, tokenStore} = useServices();
  const session = useSession();
  const regionCode = useRegion();
  const abandoned = useRef(false);
  useEffect(() => {
    abandoned.current = false;
    return () => {
      abandoned.current = true;
    };
  }, []);

  return useMutation({
    async mutationFn(provider: Provider) {
      if (!device.online.get()) {
        throw new NoReplyError('offline');
      }
      const proof = await identityProviders[provider]?.signIn();
      if (proof) {
        const reply = await connectBackend(null).signIn({
          provider,
          regionCode,
          ...proof,
        });
        if (abandoned.current) {
          return;
        }
        await tokenStore.write({token: reply.token, userId: reply.profile.id});
        onSignedIn();
        session.begin(reply);
      }
    },
  });
}
