import {Router} from 'express';
import {uuid} from '../../domain/contract/fields';
import {parseRequest} from '../../domain/contract/parseRequest';
import {reminderDraft, type Reminder} from '../../domain/contract/reminder';
import {nextFireAt, soonestFirst} from '../../domain/reminders/rules';
import {summariesFor} from '../account/embedFacilities';
import {userIdOf} from '../auth/sessions';
import type {ServerContext} from '../context';
import {
  deleteReminder,
  saveReminder,
  selectReminders,
  type ReminderRow,
} from './reminders';

async function present(
  context: ServerContext,
  rows: ReminderRow[],
): Promise<Reminder[]> {
  const summaryOf = await summariesFor(context.directory, rows);
  const now = context.now();
  return rows
    .map(row => ({
      ...row,
      fireAt: nextFireAt(row, now),
      facility: row.facilityId ? summaryOf(row.facilityId) : null,
    }))
    .sort(soonestFirst);
}

export const reminderRoutes = (context: ServerContext) =>
  Router()
    .get('/reminders', async (request, response) => {
      const userId = await userIdOf(context, request);
      const rows = await selectReminders(context.db, userId);
      response.json({items: await present(context, rows)});
    })
    .put('/reminders/:id', async (request, response) => {
      const userId = await userIdOf(context, request);
      const id = parseRequest(uuid, request.params.id);
      const draft = parseRequest(reminderDraft, request.body);
      const row = await saveReminder(context, userId, id, draft);
      const [reminder] = await present(context, [row]);
      response.json(reminder);
    })
    .delete('/reminders/:id', async (request, response) => {
      const userId = await userIdOf(context, request);
      const id = parseRequest(uuid, request.params.id);
      await deleteReminder(context.db, userId, id);
      response.status(204).end();
    });
