import {createReducer} from '@reduxjs/toolkit';
import {isPersonLeaving} from './account';

/** Counts the people who have left, so that screens can drop what the last one typed or opened. */
export const departures = createReducer(0, builder =>
  builder.addMatcher(isPersonLeaving, count => count + 1),
);
