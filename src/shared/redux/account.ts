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
}

/** The person signed out or deleted their account: everything of theirs leaves the device. */
export const signedOut = createAction<{userId: string}>('account/signedOut');

/** Someone else signed in after a session expired. */
export const accountSwitched = createAction('account/switched');

export const isPersonLeaving = isAnyOf(signedOut, accountSwitched);

const keepProfile = (state: AccountState, action: PayloadAction<Profile>) => {
  state.profile = action.payload;
};

export const accountSlice = createSlice({
  name: 'account',
  initialState: {profile: null} as AccountState,
  reducers: {signedIn: keepProfile, profileReceived: keepProfile},
  extraReducers: builder => builder.addCase(signedOut, () => ({profile: null})),
});

export const {signedIn, profileReceived} = accountSlice.actions;
