import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_REGION, type RegionCode} from '../../../domain/regions';
import type {Language} from '../../language/i18n';
import {profileReceived, signedIn} from './account';

interface PreferencesState {
  region: RegionCode;
  /** The region was picked here and the profile does not hold it yet. */
  regionUnsent: boolean;
  /** Null follows the device. */
  language: Language | null;
}

const initialState: PreferencesState = {
  region: DEFAULT_REGION,
  regionUnsent: false,
  language: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    regionPicked(state, action: PayloadAction<RegionCode>) {
      state.region = action.payload;
      state.regionUnsent = true;
    },
    languagePicked(state, action: PayloadAction<Language | null>) {
      state.language = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, {payload: profile}) => {
        state.region = profile.regionCode;
        state.regionUnsent = false;
      })
      .addCase(profileReceived, (state, {payload: profile}) => {
        if (!state.regionUnsent || profile.regionCode === state.region) {
          state.region = profile.regionCode;
          state.regionUnsent = false;
        }
      }),
});

export const {regionPicked, languagePicked} = preferencesSlice.actions;
