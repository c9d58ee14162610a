import {parseRequest} from '../../../domain/contract/parseRequest';
import {waterBatch, waterRange} from '../../../domain/contract/water';
import {notFound} from '../../../domain/refusals';
import {readEntries, takeIn} from '../../../domain/water/intake';
import {byTime, findMember, orNotFound} from './store';

const idsOf = records => records.map(record => record.id);

export function waterCalls(store) {
  const othersIds = account =>
    store.othersThan(account).flatMap(other => idsOf(other.water));

  return {
    waterEntries(account, range) {
      const {memberId, from, to} = parseRequest(waterRange, range);
      if (memberId) {
        orNotFound(findMember(account, memberId), 'member');
      }
      return account.water
        .filter(entry => !memberId || entry.memberId === memberId)
        .filter(
          ({loggedAt}) => (!from || loggedAt >= from) && (!to || loggedAt < to),
        )
        .sort(byTime('loggedAt'));
    },

    sendWaterEntries(account, entries) {
      const batch = parseRequest(waterBatch, {entries});
      const ownIds = [...idsOf(account.water), ...account.deletedWater];
      const {added, receipt} = takeIn(readEntries(batch.entries, store.now()), {
        memberIds: idsOf(account.members),
        ownIds,
        othersIds: othersIds(account),
        entriesLogged: ownIds.length,
      });
      account.water.push(...added);
      return receipt;
    },

    deleteWaterEntry(account, id) {
      if (othersIds(account).includes(id)) {
        throw notFound('water entry');
      }
      account.water = account.water.filter(entry => entry.id !== id);
      account.deletedWater.push(id);
    },
  };
}
