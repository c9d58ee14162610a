import type {Provider} from '../../domain/contract/account';
import type {Database} from '../../server/database/pool';
import {signInAs} from '../signInAs';
import {takeTurns} from '../takeTurns';
import {addFamily, addWater} from './family';
import {addFavourites, findPlaces} from './favourites';
import {addReminders, remindOfVisits} from './reminders';
import {addVisits} from './visits';

export const DEMO_LOGIN = {subject: 'demo', name: '林怡君'};

/** Fills the demo account. A second call restores what is missing and moves its visits to the present. */
export const prepareDemoAccount = (
  db: Database,
  {provider, withVisits}: {provider: Provider; withVisits: boolean},
  now: Date,
) =>
  takeTurns(db, async client => {
    const {profile} = await signInAs(client, {
      authUid: `${provider}:${DEMO_LOGIN.subject}`,
      displayName: DEMO_LOGIN.name,
      regionCode: 'TNN',
    });
    const userId = profile.id;
    const family = await addFamily(client, userId);
    const places = await findPlaces(client);
    await addWater(client, family, now);
    await addFavourites(client, userId, places);
    await addReminders(client, userId, places, now);
    if (withVisits) {
      const visitIds = await addVisits(client, {userId, family, places}, +now);
      await remindOfVisits(client, visitIds, now);
    }
  });
