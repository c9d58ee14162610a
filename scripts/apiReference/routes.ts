import {z} from 'zod';
import * as account from '../../domain/contract/account';
import {
  appointment,
  bookingRequest,
  slot,
  slotRange,
} from '../../domain/contract/appointment';
import type {ErrorCode} from '../../domain/contract/errors';
import {facilityDetails, queueStatus} from '../../domain/contract/facility';
import {favourite, pinsRequest} from '../../domain/contract/favourite';
import {feedbackRequest} from '../../domain/contract/feedback';
import {listOf} from '../../domain/contract/fields';
import {marker, markerRequest} from '../../domain/contract/markers';
import {member, memberChange, newMember} from '../../domain/contract/member';
import {liveListing, region} from '../../domain/contract/region';
import {reminder, reminderDraft} from '../../domain/contract/reminder';
import {
  PAGE_SIZE,
  searchPage,
  searchRequest,
} from '../../domain/contract/search';
import * as water from '../../domain/contract/water';

export interface Route {
  about: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the reply is 204. */
  reply?: z.ZodType;
  status?: number;
  /** Beyond the errors that any route can give. */
  errors?: ErrorCode[];
}

export const successStatus = ({status, reply}: Route) =>
  status ?? (reply ? 200 : 204);

export const OPEN_ROUTES: Record<string, Route> = {
  'GET /health': {
    about:
      'Succeeds while the database answers and the directory is searchable.',
    reply: z.object({status: z.literal('ok')}),
  },
  'GET /regions': {
    about: 'Cities and counties. A live one has queues and booking.',
    reply: listOf(region),
  },
  'GET /regions/:code/phone-book': {
    about:
      'The whole region, gzipped, in the packed form that `domain/phoneBook` reads. Send its `ETag` as `If-None-Match` to get 304 while it is current.',
    reply: z.unknown(),
  },
  'GET /regions/:code/live': {
    about: "The queues of the region's listed places.",
    reply: listOf(liveListing),
  },
  'GET /facilities': {
    about: `Searches, ${PAGE_SIZE} to a page. Without \`q\` it lists the nearest first.`,
    query: searchRequest,
    reply: searchPage,
  },
  'GET /facilities/:id': {
    about: 'One place by its NHI code, even if it has closed down.',
    reply: facilityDetails,
  },
  'GET /facilities/:id/queue': {
    about: 'The number being served.',
    reply: z.object({queue: queueStatus.nullable()}),
  },
  'GET /facilities/:id/slots': {
    about: 'Booking slots.',
    query: slotRange,
    reply: listOf(slot),
  },
  'GET /markers': {
    about: 'The matching places in an area of the map, clustered for its zoom.',
    query: markerRequest,
    reply: listOf(marker),
  },
  'POST /auth/session': {
    about:
      "Signs in with a provider's ID token, and makes the account on first use. Each ID token is taken once. Apple needs the `nonce` whose SHA-256 its token holds, LINE the one that its SDK returned, and Google none.",
    body: account.signInRequest,
    reply: account.signInReply,
    errors: ['provider_off', 'invalid_id_token'],
  },
  'POST /feedback': {
    about:
      'Reports a missing clinic or makes a suggestion. Sent with a token, it belongs to that account.',
    body: feedbackRequest,
    errors: ['record_limit'],
  },
};

export const PERSONAL_ROUTES: Record<string, Route> = {
  'DELETE /auth/session': {about: 'Signs this phone out.'},
  'GET /account': {about: 'The profile.', reply: account.profile},
  'PATCH /account': {
    about: 'Changes the fields given.',
    body: account.profileChange,
    reply: account.profile,
  },
  'DELETE /account': {
    about:
      'Deletes every record and session, and frees future bookings. Past visits stay with the clinic, with no link to the person.',
  },
  'GET /appointments': {
    about: "The family's bookings, soonest first.",
    reply: listOf(appointment),
  },
  'POST /appointments': {
    about: 'Books a slot. It is pending until the clinic answers.',
    body: bookingRequest,
    reply: appointment,
    status: 201,
    errors: [
      'slot_full',
      'already_booked',
      'id_taken',
      'booking_unavailable',
      'slot_started',
      'record_limit',
    ],
  },
  'POST /appointments/:id/cancel': {
    about:
      'Cancels up to an hour before the start, and turns its reminders off.',
    reply: appointment,
    errors: ['cancel_too_late', 'not_cancellable'],
  },
  'GET /favourites': {
    about: 'Pinned ones in order, then the newest.',
    reply: listOf(favourite),
  },
  'PUT /favourites/:facilityId': {
    about: 'Adds a favourite.',
    errors: ['record_limit'],
  },
  'DELETE /favourites/:facilityId': {about: 'Removes and unpins a favourite.'},
  'PUT /pins': {
    about: 'Sets the pinned favourites, in order.',
    body: pinsRequest,
    errors: ['pin_limit', 'not_a_favourite'],
  },
  'GET /reminders': {
    about: "Soonest first. A repeating one's `fireAt` is its next time.",
    reply: listOf(reminder),
  },
  'PUT /reminders/:id': {
    about:
      'Creates or replaces a reminder. The client makes `id`. A new one that is on must lie ahead. Moving `fireAt` alone clears `wallClock`.',
    body: reminderDraft,
    reply: reminder,
    errors: ['time_has_passed', 'appointment_cancelled', 'record_limit'],
  },
  'DELETE /reminders/:id': {about: 'Deletes a reminder.'},
  'GET /members': {
    about: 'The owner, then the family as added.',
    reply: listOf(member),
  },
  'POST /members': {
    about: 'Adds a family member.',
    body: newMember,
    reply: member,
    status: 201,
    errors: ['member_limit', 'id_taken'],
  },
  'PATCH /members/:id': {
    about: 'Changes the fields given.',
    body: memberChange,
    reply: member,
  },
  'DELETE /members/:id': {
    about: 'Deletes a member, with their water and future bookings.',
    errors: ['self_member'],
  },
  'GET /water-entries': {
    about: 'Entries, oldest first.',
    query: water.waterRange,
    reply: listOf(water.waterEntry),
  },
  'POST /water-entries': {
    about:
      'Stores each WaterEntry once, however often it is sent. A bad entry is listed in `refused` with an error code, and blocks no other.',
    body: water.waterBatch,
    reply: water.waterReceipt,
  },
  'DELETE /water-entries/:id': {
    about: 'Deletes an entry, even one that arrives later.',
    errors: ['record_limit'],
  },
};
