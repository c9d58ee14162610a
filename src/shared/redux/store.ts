import {combineReducers, configureStore, type Reducer} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {DeviceStorage} from '../services/storage';
import {accountSlice} from './account';
import {departures} from './departures';
import {feedbackDraftSlice} from './feedbackDraft';
import {intentSlice} from './intent';
import {preferencesSlice} from './preferences';
import {recentsSlice} from './recents';
import {reminderMarksSlice} from './reminderMarks';
import {SAVED_SHAPES} from './savedShapes';
import {waterQueueSlice} from './waterQueue';

/** Raise this, with a redux-persist migration, when a saved slice changes shape. */
const STATE_VERSION = 1;

/** The state that only this device knows. */
export function createDeviceStore(storage: DeviceStorage) {
  // Each slice has a row of its own, so damage to one spares the rest.
  const saved = <State>(slice: {
    name: keyof typeof SAVED_SHAPES;
    reducer: Reducer<State>;
  }) =>
    persistReducer(
      {
        key: slice.name,
        keyPrefix: 'state:',
        version: STATE_VERSION,
        storage,
        migrate: async state =>
          SAVED_SHAPES[slice.name].partial().safeParse(state).success
            ? state
            : undefined,
        // After a time-out, redux-persist would write an empty state over the saved one.
        timeout: 0,
      },
      slice.reducer,
    );

  const store = configureStore({
    reducer: combineReducers({
      account: saved(accountSlice),
      preferences: saved(preferencesSlice),
      recents: saved(recentsSlice),
      waterQueue: saved(waterQueueSlice),
      reminderMarks: saved(reminderMarksSlice),
      feedbackDraft: saved(feedbackDraftSlice),
      intent: intentSlice.reducer,
      departures,
    }),
    // redux-persist's own actions carry functions.
    middleware: defaults =>
      defaults({serializableCheck: false, immutableCheck: false}),
  });
  return {store, persistor: persistStore(store)};
}

export type DeviceStore = ReturnType<typeof createDeviceStore>['store'];
export type DeviceState = ReturnType<DeviceStore['getState']>;
