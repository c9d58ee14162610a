import {
  createAction,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Profile} from '../../../domain/contract/account';

interface AccountState {
  /** Outlives an expired session, so that the next sign-in can tell whether it is the same person. */
  profile: Profile | null;
  /** The account may be gone; the next reply tells. */
  deletionUnanswered: boolean;
}

/** The person signed out or deleted their account: everything of theirs leaves the device. */
export const signedOut = createAction<{userId: string}>('account/signedOut');

/** Someone else signed in after a session expired. */
export const accountSwitched = createAction('account/switched');

export const isPersonLeaving = isAnyOf(signedOut, accountSwitched);

const initialState: AccountState = {profile: null, deletionUnanswered: false};

const keepProfile = (state: AccountState, action: PayloadAction<Profile>) => {
  state.profile = action.payload;
  state.deletionUnanswered = false;
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: keepProfile,
    profileReceived: keepProfile,
    deletionWentUnanswered(state) {
      state.deletionUnanswered = true;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {signedIn, profileReceived, deletionWentUnanswered} =
  accountSlice.actions;
