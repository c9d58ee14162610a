import {z} from 'zod';
import {text, uuid} from './fields';

/** The account's owner and nine others. */
export const MAX_MEMBERS = 10;
export const MAX_MEMBER_NAME_LENGTH = 20;
export const GOAL_ML = {min: 500, max: 5000};
export const WEIGHT_KG = {min: 1, max: 500};

const name = text(1, MAX_MEMBER_NAME_LENGTH);
const weightKg = z.number().min(WEIGHT_KG.min).max(WEIGHT_KG.max);
const goalMl = z.int().min(GOAL_ML.min).max(GOAL_ML.max);

export const member = z.object({
  id: uuid,
  ownerId: uuid,
  name,
  weightKg: weightKg.nullable(),
  goalMl,
  goalSetByHand: z.boolean(),
  isSelf: z.boolean(),
});
export type Member = z.infer<typeof member>;

export const memberChange = z
  .object({
    name,
    weightKg: weightKg.nullable(),
    goalMl: goalMl.nullable().describe('null makes the goal follow the weight'),
  })
  .partial();
export type MemberChange = z.infer<typeof memberChange>;

export const newMember = memberChange.extend({
  id: uuid
    .optional()
    .describe('Made by the client, so that a retry adds nobody'),
  name,
});
export type NewMember = z.infer<typeof newMember>;
