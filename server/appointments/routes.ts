import {Router} from 'express';
import {bookingRequest} from '../../domain/contract/appointment';
import {uuid} from '../../domain/contract/fields';
import {parseRequest} from '../../domain/contract/parseRequest';
import {userIdOf} from '../auth/sessions';
import type {ServerContext} from '../context';
import {sendWithFacilities, sendWithFacility, addQueues} from '../http/replies';
import {selectAppointments} from './appointments';
import {book} from './book';
import {cancel} from './release';

export const appointmentRoutes = (context: ServerContext) =>
  Router()
    .get('/appointments', async (request, response) => {
      const userId = await userIdOf(context, request);
      const rows = await selectAppointments(context.db, userId);
      addQueues(context.directory, rows);
      await sendWithFacilities(response, context.directory, rows);
    })
    .post('/appointments', async (request, response) => {
      const userId = await userIdOf(context, request);
      const wanted = parseRequest(bookingRequest, request.body);
      const row = await book(context, userId, wanted);
      addQueues(context.directory, [row]);
      await sendWithFacility(response.status(201), context.directory, row);
    })
    .post('/appointments/:id/cancel', async (request, response) => {
      const userId = await userIdOf(context, request);
      const id = parseRequest(uuid, request.params.id);
      const row = await cancel(context, userId, id);
      addQueues(context.directory, [row]);
      await sendWithFacility(response, context.directory, row);
    });
