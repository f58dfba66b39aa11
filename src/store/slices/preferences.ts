import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ColorScheme } from '../../styles/theme';

export type AppearanceChoice = 'system' | ColorScheme;

/** Settings of this phone. They outlast a sign-out. */
export interface PreferencesState {
  appearance: AppearanceChoice;
}

const initialState: PreferencesState = { appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChosen(state, action: PayloadAction<AppearanceChoice>) {
      state.appearance = action.payload;
    },
  },
});

export const { appearanceChosen } = preferencesSlice.actions;
