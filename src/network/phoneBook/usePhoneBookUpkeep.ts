import {noop, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {DAY_MS} from '../../../domain/taiwanTime';
import {useRegion} from '../../shared/redux/hooks';
import {useOnline, useServices} from '../../shared/services';
import {useSession} from '../../shared/session/useSession';
import {phoneBookCheckQuery} from './phoneBookQueries';
import {readCheckedAt} from './savedPhoneBooks';

/** Home's own requests go first. */
const DELAY_MS = 4000;
const MAX_AGE_MS = 7 * DAY_MS;

/** Keeps the chosen region on the device for someone who has never opened the phone book, and one day has no signal. */
export function usePhoneBookUpkeep() {
  const queryClient = useQueryClient();
  const {storage} = useServices();
  const {backend} = useSession();
  const region = useRegion();
  const online = useOnline();

  useEffect(() => {
    if (!online) {
      return;
    }
    const timer = setTimeout(async () => {
      if (Date.now() - (await readCheckedAt(storage, region)) > MAX_AGE_MS) {
        // The phone book tells of a failure when it is opened.
        await queryClient
          .query(phoneBookCheckQuery({backend, storage}, region))
          .catch(noop);
      }
    }, DELAY_MS);
    return () => clearTimeout(timer);
  }, [backend, online, queryClient, region, storage]);
}
