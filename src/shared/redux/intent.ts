import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FacilitySummary} from '../../../domain/contract/facility';
import type {PersonalRoute} from '../../routes/names';
import {signedOut} from './account';

/** What a guest was doing when Sign-in opened. Home carries it out, or offers to. */
export type Intent =
  | {kind: 'favourite'; facility: FacilitySummary}
  | {kind: 'water'; ml: number}
  | {kind: 'open'; route: PersonalRoute; params?: object};

export const intentSlice = createSlice({
  name: 'intent',
  initialState: null as Intent | null,
  reducers: {
    intentHeld: (_, action: PayloadAction<Intent>) => action.payload,
    intentCleared: () => null,
  },
  extraReducers: builder => builder.addCase(signedOut, () => null),
});

export const {intentHeld, intentCleared} = intentSlice.actions;
