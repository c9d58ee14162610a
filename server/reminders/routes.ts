import {Router} from 'express';
import {uuid} from '../../domain/contract/fields';
import {parseRequest} from '../../domain/contract/parseRequest';
import {reminderDraft} from '../../domain/contract/reminder';
import {nextFireAt, soonestFirst} from '../../domain/reminders/rules';
import {userIdOf} from '../auth/sessions';
import type {ServerContext} from '../context';
import {sendWithFacilities, sendWithFacility} from '../http/replies';
import {
  deleteReminder,
  saveReminder,
  selectReminders,
  type ReminderRow,
} from './reminders';

const atNextTime = (reminder: ReminderRow, now: Date) => ({
  ...reminder,
  fireAt: nextFireAt(reminder, now),
});

export const reminderRoutes = (context: ServerContext) =>
  Router()
    .get('/reminders', async (request, response) => {
      const userId = await userIdOf(context, request);
      const rows = await selectReminders(context.db, userId);
      const now = context.now();
      const reminders = rows
        .map(row => atNextTime(row, now))
        .sort(soonestFirst);
      await sendWithFacilities(response, context.directory, reminders);
    })
    .put('/reminders/:id', async (request, response) => {
      const userId = await userIdOf(context, request);
      const id = parseRequest(uuid, request.params.id);
      const draft = parseRequest(reminderDraft, request.body);
      const row = await saveReminder(context, userId, id, draft);
      const reminder = atNextTime(row, context.now());
      await sendWithFacility(response, context.directory, reminder);
    })
    .delete('/reminders/:id', async (request, response) => {
      const userId = await userIdOf(context, request);
      const id = parseRequest(uuid, request.params.id);
      await deleteReminder(context.db, userId, id);
      response.status(204).end();
    });
