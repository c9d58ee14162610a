import {ApiError} from './contract/errors';
import {
  MAX_MEMBER_NAME_LENGTH,
  MAX_MEMBERS,
  type Member,
} from './contract/member';
import {defaultGoalMl} from './water/goal';

const NAMELESS_OWNER = '我';

/** A member as kept: `goalMl` is null while the goal follows the weight. */
export interface StoredMember extends Omit<Member, 'goalMl' | 'goalSetByHand'> {
  goalMl: number | null;
}

export const withGoal = (member: StoredMember): Member => ({
  ...member,
  goalMl: member.goalMl ?? defaultGoalMl(member.weightKg),
  goalSetByHand: member.goalMl !== null,
});

export const selfMemberName = (displayName: string) =>
  [...displayName].slice(0, MAX_MEMBER_NAME_LENGTH).join('').trim() ||
  NAMELESS_OWNER;

export function checkRoomInFamily(size: number): void {
  if (size >= MAX_MEMBERS) {
    throw new ApiError(
      'member_limit',
      `An account holds its owner and at most ${MAX_MEMBERS - 1} others`,
    );
  }
}

export function checkRemovable({isSelf}: Pick<Member, 'isSelf'>): void {
  if (isSelf) {
    throw new ApiError('self_member', "The account's owner cannot be removed");
  }
}
