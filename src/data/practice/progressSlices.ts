import {createSlice} from '@reduxjs/toolkit';
import type {RecordsById} from '../storage/recordsById';
import {attemptLogged, attemptUndone} from './practiceActions';
import type {DateRecord, DrillRecord} from './practiceRecords';

function createDatesSlice<Name extends string>(
  name: Name,
  effectName: 'practiceDate' | 'dailyDate',
) {
  return createSlice({
    name,
    initialState: {} as RecordsById<DateRecord>,
    reducers: {},
    extraReducers: builder =>
      builder
        .addCase(attemptLogged, (state, {payload}) => {
          const date = payload.effects[effectName];
          if (date) {
            state[date] = {id: date};
          }
        })
        .addCase(attemptUndone, (state, {payload}) => {
          const date = payload.effects[effectName];
          if (date) {
            delete state[date];
          }
        }),
  });
}

/** The local dates with an attempt. Deleting a layout does not remove them. */
export const practiceDaysSlice = createDatesSlice(
  'practiceDays',
  'practiceDate',
);

/** The UTC dates whose daily layout was played. */
export const dailyRecordsSlice = createDatesSlice('dailyRecords', 'dailyDate');

export const drillProgressSlice = createSlice({
  name: 'drillProgress',
  initialState: {} as RecordsById<DrillRecord>,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(attemptLogged, (state, {payload}) => {
        const {drill} = payload.effects;
        if (drill) {
          state[drill.problemId] = {
            id: drill.problemId,
            bestRun: drill.bestRun,
          };
        }
      })
      .addCase(attemptUndone, (state, {payload}) => {
        const {drill} = payload.effects;
        if (drill?.previousBestRun) {
          state[drill.problemId] = {
            id: drill.problemId,
            bestRun: drill.previousBestRun,
          };
        } else if (drill) {
          delete state[drill.problemId];
        }
      }),
});
