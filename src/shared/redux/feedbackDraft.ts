import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FeedbackRequest} from '../../../domain/contract/feedback';
import type {RegionCode} from '../../../domain/regions';
import {isPersonLeaving} from './account';

export interface FeedbackDraft {
  kind: FeedbackRequest['kind'];
  facilityName: string;
  /** Null follows the chosen region. */
  regionCode: RegionCode | null;
  message: string;
}

const initialState: FeedbackDraft = {
  kind: 'missingClinic',
  facilityName: '',
  regionCode: null,
  message: '',
};

/** Unsent feedback, kept through a failure, a sign-in or a restart. */
export const feedbackDraftSlice = createSlice({
  name: 'feedbackDraft',
  initialState,
  reducers: {
    feedbackEdited: (state, action: PayloadAction<FeedbackDraft>) => ({
      ...state,
      ...action.payload,
    }),
    feedbackSent: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isPersonLeaving, () => initialState),
});

export const {feedbackEdited, feedbackSent} = feedbackDraftSlice.actions;
