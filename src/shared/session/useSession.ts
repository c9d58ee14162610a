import {createContext, useContext} from 'react';
import type {SignInReply} from '../../../domain/contract/account';
import type {Backend} from '../../network/Backend';
import {useDeviceState} from '../redux/hooks';

export interface Session {
  /** Null for a guest. */
  userId: string | null;
  /** The server refused the last token, and nobody has signed in since. */
  expired: boolean;
  backend: Backend;
  /** The query key for this person's own data. */
  personalKey(...parts: unknown[]): unknown[];
  /** Call once the token is in the token store. */
  begin(reply: SignInReply): void;
  /** Clears the person's token and data from the device. */
  end(): Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession needs SessionProvider above it');
  }
  return session;
}

/** Null for a guest. */
export function useProfile() {
  const {userId} = useSession();
  return useDeviceState(({account}) => (userId ? account.profile : null));
}
