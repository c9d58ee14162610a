import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {MAX_REMINDERS, type Reminder} from '../../../domain/contract/reminder';
import {isPersonLeaving} from './account';

const MAX_CLOSED_OFFERS = 2 * MAX_REMINDERS;

interface Registration {
  userId: string;
  /** Epoch milliseconds. */
  since: number;
}

const personal = {
  /** Appointments whose offer of a reminder was taken or dismissed. */
  closedOffers: [] as string[],
  /** By reminder, the latest due time that was shown. */
  seenTimes: {} as Record<string, number>,
};

const initialState = {
  deviceId: null as string | null,
  /** Whose alarms the device holds. It outlives a sign-out until they are gone. */
  registration: null as Registration | null,
  ...personal,
};

const joined = (closed: string[], more: string[]) =>
  [...new Set([...closed, ...more])].slice(-MAX_CLOSED_OFFERS);

export const reminderMarksSlice = createSlice({
  name: 'reminderMarks',
  initialState,
  reducers: {
    deviceRegistered(
      state,
      action: PayloadAction<Registration & {deviceId: string}>,
    ) {
      const {deviceId, ...registration} = action.payload;
      state.deviceId = deviceId;
      state.registration = registration;
    },
    deviceUnregistered(state) {
      state.registration = null;
    },
    offerDismissed(state, {payload: appointmentId}: PayloadAction<string>) {
      state.closedOffers = joined(state.closedOffers, [appointmentId]);
    },
    dueTimesSeen(state, action: PayloadAction<Record<string, number>>) {
      Object.assign(state.seenTimes, action.payload);
    },
    /** A visit that has had a reminder is offered no other, and a deleted reminder leaves no mark. */
    remindersListed(state, {payload: reminders}: PayloadAction<Reminder[]>) {
      const ids = new Set(reminders.map(({id}) => id));
      state.seenTimes = Object.fromEntries(
        Object.entries(state.seenTimes).filter(([id]) => ids.has(id)),
      );
      state.closedOffers = joined(
        state.closedOffers,
        reminders.flatMap(({appointmentId}) => appointmentId ?? []),
      );
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isPersonLeaving, state => ({...state, ...personal})),
});

export const {
  deviceRegistered,
  deviceUnregistered,
  offerDismissed,
  dueTimesSeen,
  remindersListed,
} = reminderMarksSlice.actions;
