import {randomUUID} from 'node:crypto';
import {memberChange, newMember} from '../../../domain/contract/member';
import {parseRequest} from '../../../domain/contract/parseRequest';
import {
  checkRemovable,
  checkRoomInFamily,
  withGoal,
} from '../../../domain/members';
import {idTaken} from '../../../domain/refusals';
import {releaseVisits} from './appointments';
import {applyChange, findMember, orNotFound} from './store';

export const aMember = (profile, fields) =>
  applyChange(
    {
      id: randomUUID(),
      ownerId: profile.id,
      weightKg: null,
      goalMl: null,
      isSelf: false,
    },
    fields,
  );

export const memberCalls = store => ({
  members: account => account.members.map(withGoal),

  addMember(account, request) {
    const member = aMember(account.profile, parseRequest(newMember, request));
    if (!findMember(account, member.id)) {
      checkRoomInFamily(account.members.length);
      if (
        store.othersThan(account).some(other => findMember(other, member.id))
      ) {
        throw idTaken();
      }
      account.members.push(member);
    }
    return withGoal(findMember(account, member.id));
  },

  changeMember(account, id, request) {
    const change = parseRequest(memberChange, request);
    const member = orNotFound(findMember(account, id), 'member');
    return withGoal(applyChange(member, change));
  },

  deleteMember(account, id) {
    checkRemovable(orNotFound(findMember(account, id), 'member'));
    const visits = store
      .visitsOf(account)
      .filter(visit => visit.memberId === id);
    releaseVisits(store, account, visits);
    account.members = account.members.filter(member => member.id !== id);
    account.water = account.water.filter(entry => entry.memberId !== id);
  },
});
