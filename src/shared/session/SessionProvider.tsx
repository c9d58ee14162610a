import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import type {SignInReply} from '../../../domain/contract/account';
import {NEARBY, PERSONAL} from '../../network/queryClient';
import {accountSwitched, signedIn, signedOut} from '../redux/account';
import {useDeviceStore} from '../redux/hooks';
import {useServices} from '../services';
import {SessionContext, type Session} from './useSession';

type Standing =
  | {kind: 'starting' | 'guest' | 'expired'}
  | {kind: 'signedIn'; token: string; userId: string};

/** Knows who is signed in, and gives the backend that speaks for them. */
export function SessionProvider({children}: PropsWithChildren) {
  const {connectBackend, tokenStore} = useServices();
  const store = useDeviceStore();
  const queryClient = useQueryClient();
  const [standing, setStanding] = useState<Standing>({kind: 'starting'});

  useEffect(() => {
    const resume = async (): Promise<Standing> => {
      const stored = await tokenStore.read();
      const {profile} = store.getState().account;
      if (stored && stored.userId === profile?.id) {
        return {kind: 'signedIn', ...stored};
      }
      if (stored) {
        // The iOS keychain outlives a reinstall, which should start as a guest.
        await tokenStore.clear();
      }
      return {kind: 'guest'};
    };
    resume().then(setStanding, () => setStanding({kind: 'guest'}));
  }, [store, tokenStore]);

  useEffect(() => {
    if (standing.kind === 'expired') {
      tokenStore.clear().catch(() => {});
    }
    if (standing.kind === 'expired' || standing.kind === 'guest') {
      queryClient.removeQueries({
        queryKey: [PERSONAL],
        predicate: ({queryKey}) => queryKey[1] !== null,
      });
    }
  }, [standing.kind, queryClient, tokenStore]);

  const session = useMemo((): Session => {
    const current = standing.kind === 'signedIn' ? standing : null;
    const userId = current?.userId ?? null;
    // A late 401 for an earlier session must not end the present one.
    const onRefused = () =>
      setStanding(latest => (latest === current ? {kind: 'expired'} : latest));

    return {
      userId,
      expired: standing.kind === 'expired',
      backend: connectBackend(current && {token: current.token, onRefused}),
      personalKey: (...parts) => [PERSONAL, userId, ...parts],

      begin({token, profile}: SignInReply) {
        const previous = store.getState().account.profile;
        if (previous && previous.id !== profile.id) {
          store.dispatch(accountSwitched());
        }
        store.dispatch(signedIn(profile));
        setStanding({kind: 'signedIn', token, userId: profile.id});
      },

      async end() {
        setStanding({kind: 'guest'});
        const {profile} = store.getState().account;
        if (profile) {
          store.dispatch(signedOut({userId: profile.id}));
        }
        void queryClient.resetQueries({queryKey: [NEARBY]});
        // With the profile gone, a token left behind is cleared at the next start.
        await tokenStore.clear().catch(() => {});
      },
    };
  }, [standing, connectBackend, queryClient, store, tokenStore]);

  return standing.kind === 'starting' ? null : (
    <SessionContext value={session}>{children}</SessionContext>
  );
}
