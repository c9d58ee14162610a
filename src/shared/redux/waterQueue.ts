import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {WaterEntry} from '../../../domain/contract/water';
import {signedOut} from './account';

/** What the server may not know yet. */
export interface WaterQueue {
  logged: WaterEntry[];
  /** An undo is always sent, since a send that seemed to fail may have arrived. */
  undoneIds: string[];
}

/** By user id, so that water outlives an expired session and is never sent under another account. */
interface State {
  queues: Record<string, WaterQueue>;
}

type ActionOf<Fields> = PayloadAction<{userId: string} & Fields>;

const EMPTY: WaterQueue = {logged: [], undoneIds: []};

const queueIn = (state: State, userId: string) =>
  (state.queues[userId] ??= {logged: [], undoneIds: []});

export const waterQueueSlice = createSlice({
  name: 'waterQueue',
  initialState: {queues: {}} as State,
  reducers: {
    waterLogged(state, {payload}: ActionOf<{entry: WaterEntry}>) {
      queueIn(state, payload.userId).logged.push(payload.entry);
    },
    waterUndone(state, {payload}: ActionOf<{id: string}>) {
      const queue = queueIn(state, payload.userId);
      queue.logged = queue.logged.filter(({id}) => id !== payload.id);
      queue.undoneIds.push(payload.id);
    },
    /** The server has answered for this part of the queue. */
    waterSettled(state, {payload}: ActionOf<WaterQueue>) {
      const queue = queueIn(state, payload.userId);
      const loggedIds = new Set(payload.logged.map(({id}) => id));
      const undoneIds = new Set(payload.undoneIds);
      queue.logged = queue.logged.filter(({id}) => !loggedIds.has(id));
      queue.undoneIds = queue.undoneIds.filter(id => !undoneIds.has(id));
      if (queueLength(queue) === 0) {
        delete state.queues[payload.userId];
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (state, {payload}) => {
      delete state.queues[payload.userId];
    }),
  selectors: {
    waterQueueOf: (state, userId: string | null) =>
      state.queues[userId ?? ''] ?? EMPTY,
  },
});

export const {waterLogged, waterUndone, waterSettled} = waterQueueSlice.actions;
export const {waterQueueOf} = waterQueueSlice.selectors;

export const queueLength = (queue: WaterQueue) =>
  queue.logged.length + queue.undoneIds.length;

/** The server's entries as they will be once it has the queue. */
export function withQueue(
  stored: WaterEntry[],
  {logged, undoneIds}: WaterQueue,
) {
  const overridden = new Set([...undoneIds, ...logged.map(({id}) => id)]);
  return [...stored.filter(({id}) => !overridden.has(id)), ...logged];
}
