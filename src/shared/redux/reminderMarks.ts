import {createSlice} from '@reduxjs/toolkit';

export const reminderMarksSlice = createSlice({
  name: 'reminderMarks',
  initialState: {},
  reducers: {},
});
