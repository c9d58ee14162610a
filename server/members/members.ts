import {randomUUID} from 'node:crypto';
import type {MemberChange, NewMember} from '../../domain/contract/member';
import {
  checkRemovable,
  checkRoomInFamily,
  withGoal,
  type StoredMember,
} from '../../domain/members';
import {notFound} from '../../domain/refusals';
import {inAccount} from '../account/inAccount';
import {releaseVisits} from '../appointments/release';
import type {ServerContext} from '../context';
import type {Database} from '../database/pool';
import {rowStatement, statement} from '../database/statement';

const MEMBER = `id, owner_id AS "ownerId", name, weight_kg AS "weightKg",
  goal_ml AS "goalMl", is_self AS "isSelf"`;

const selectFamily = statement<[userId: string], StoredMember>(
  'select-family',
  `SELECT ${MEMBER} FROM members WHERE owner_id = $1
   ORDER BY is_self DESC, added_order`,
);

const insertMember = rowStatement<
  [
    userId: string,
    id: string,
    name: string,
    weightKg?: number | null,
    goalMl?: number | null,
  ],
  StoredMember
>(
  'insert-member',
  `INSERT INTO members (owner_id, id, name, weight_kg, goal_ml)
   VALUES ($1, $2, $3, $4, $5) RETURNING ${MEMBER}`,
);

// The change travels as JSON, which tells a field that is absent from one set to null.
const updateMember = statement<
  [userId: string, id: string, change: MemberChange],
  StoredMember
>(
  'update-member',
  `UPDATE members SET
     name = coalesce($3::jsonb ->> 'name', name),
     weight_kg = CASE WHEN $3 ? 'weightKg' THEN ($3 ->> 'weightKg')::float8 ELSE weight_kg END,
     goal_ml = CASE WHEN $3 ? 'goalMl' THEN ($3 ->> 'goalMl')::integer ELSE goal_ml END
   WHERE owner_id = $1 AND id = $2 RETURNING ${MEMBER}`,
);

const deleteMemberRow = statement<[id: string]>(
  'delete-member',
  'DELETE FROM members WHERE id = $1',
);

export const listMembers = async (db: Database, userId: string) =>
  (await selectFamily(db, userId)).map(withGoal);

export const addMember = (
  db: Database,
  userId: string,
  {id = randomUUID(), name, weightKg, goalMl}: NewMember,
) =>
  inAccount(db, userId, async client => {
    const family = await selectFamily(client, userId);
    const addedBefore = family.find(member => member.id === id);
    if (addedBefore) {
      return withGoal(addedBefore);
    }
    checkRoomInFamily(family.length);
    return withGoal(
      await insertMember(client, userId, id, name, weightKg, goalMl),
    );
  });

export async function changeMember(
  db: Database,
  userId: string,
  id: string,
  change: MemberChange,
) {
  const [member] = await updateMember(db, userId, id, change);
  if (!member) {
    throw notFound('member');
  }
  return withGoal(member);
}

export const deleteMember = (
  {db, now}: ServerContext,
  userId: string,
  memberId: string,
) =>
  inAccount(db, userId, async client => {
    const family = await selectFamily(client, userId);
    const member = family.find(({id}) => id === memberId);
    if (!member) {
      throw notFound('member');
    }
    checkRemovable(member);
    await releaseVisits(client, {userId, memberId}, now());
    await deleteMemberRow(client, memberId);
  });
