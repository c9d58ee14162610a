import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FacilitySummary} from '../../../domain/contract/facility';
import {isPersonLeaving} from './account';

const MAX_CALLS = 5;
const MAX_SEARCHES = 8;

export interface RecentCall {
  facility: FacilitySummary;
  calledAt: string;
}

const initialState = {calls: [] as RecentCall[], searches: [] as string[]};

/** Newest first. These never leave the device. */
export const recentsSlice = createSlice({
  name: 'recents',
  initialState,
  reducers: {
    placeCalled(state, {payload: call}: PayloadAction<RecentCall>) {
      const others = state.calls.filter(
        ({facility}) => facility.id !== call.facility.id,
      );
      state.calls = [call, ...others].slice(0, MAX_CALLS);
    },
    callsCleared(state) {
      state.calls = [];
    },
    searchMade(state, {payload: text}: PayloadAction<string>) {
      const others = state.searches.filter(other => other !== text);
      state.searches = [text, ...others].slice(0, MAX_SEARCHES);
    },
    searchesCleared(state) {
      state.searches = [];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isPersonLeaving, () => initialState),
});

export const {placeCalled, callsCleared, searchMade, searchesCleared} =
  recentsSlice.actions;
