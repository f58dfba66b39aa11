import { createSlice } from '@reduxjs/toolkit';

/** Counts the mounted forms that hold unsaved changes, which a change of site would discard. */
export const unsavedFormsSlice = createSlice({
  name: 'unsavedForms',
  initialState: { count: 0 },
  reducers: {
    unsavedFormAdded: ({ count }) => ({ count: count + 1 }),
    unsavedFormRemoved: ({ count }) => ({ count: count - 1 }),
  },
});

export const { unsavedFormAdded, unsavedFormRemoved } = unsavedFormsSlice.actions;
