import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationTarget } from '../../adapters/types';
import { signedOut } from './account';

export interface NotificationTapState {
  /** Held here because a change of site remounts the navigator before the target can open. */
  target: NotificationTarget | null;
}

const initialState: NotificationTapState = { target: null };

export const notificationTapSlice = createSlice({
  name: 'notificationTap',
  initialState,
  reducers: {
    notificationTapped: (_, action: PayloadAction<NotificationTarget>) => ({
      target: action.payload,
    }),
    notificationTapHandled: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { notificationTapped, notificationTapHandled } = notificationTapSlice.actions;
