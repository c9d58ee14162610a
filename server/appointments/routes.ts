import {Router} from 'express';
import {bookingRequest} from '../../domain/contract/appointment';
import {uuid} from '../../domain/contract/fields';
import {parseRequest} from '../../domain/contract/parseRequest';
import {withFacilitiesAndQueues} from '../account/embedFacilities';
import {userIdOf} from '../auth/sessions';
import type {ServerContext} from '../context';
import {selectAppointments} from './appointments';
import {book} from './book';
import {cancel} from './release';

export const appointmentRoutes = (context: ServerContext) =>
  Router()
    .get('/appointments', async (request, response) => {
      const userId = await userIdOf(context, request);
      const rows = await selectAppointments(context.db, userId);
      response.json({items: await withFacilitiesAndQueues(context, rows)});
    })
    .post('/appointments', async (request, response) => {
      const userId = await userIdOf(context, request);
      const wanted = parseRequest(bookingRequest, request.body);
      const row = await book(context, userId, wanted);
      const [appointment] = await withFacilitiesAndQueues(context, [row]);
      response.status(201).json(appointment);
    })
    .post('/appointments/:id/cancel', async (request, response) => {
      const userId = await userIdOf(context, request);
      const id = parseRequest(uuid, request.params.id);
      const row = await cancel(context, userId, id);
      const [appointment] = await withFacilitiesAndQueues(context, [row]);
      response.json(appointment);
    });
