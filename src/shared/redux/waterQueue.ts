import {createSlice} from '@reduxjs/toolkit';

export const waterQueueSlice = createSlice({
  name: 'waterQueue',
  initialState: {},
  reducers: {},
});
