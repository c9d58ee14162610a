import {z} from 'zod';
import {regionCode, text, uuid} from './fields';

export const MAX_FEEDBACK_MESSAGES = 1000;
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_FACILITY_NAME_LENGTH = 100;

export const feedbackRequest = z.object({
  id: uuid
    .optional()
    .describe('Made by the client, so that a retry is stored once'),
  kind: z.enum(['missingClinic', 'suggestion']),
  facilityName: text(0, MAX_FACILITY_NAME_LENGTH).nullish(),
  regionCode: regionCode.nullish(),
  message: text(1, MAX_MESSAGE_LENGTH),
});
export type FeedbackRequest = z.infer<typeof feedbackRequest>;
