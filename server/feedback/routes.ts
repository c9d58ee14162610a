import {Router} from 'express';
import {feedbackRequest} from '../../domain/contract/feedback';
import {parseRequest} from '../../domain/contract/parseRequest';
import {userIdOf} from '../auth/sessions';
import type {ServerContext} from '../context';
import {storeFeedback} from './feedback';

export const feedbackRoutes = (context: ServerContext) =>
  Router().post('/feedback', async (request, response) => {
    const isGuest = request.headers.authorization === undefined;
    const userId = isGuest ? null : await userIdOf(context, request);
    const feedback = parseRequest(feedbackRequest, request.body);
    await storeFeedback(context, userId, feedback);
    response.status(204).end();
  });
