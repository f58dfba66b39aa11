import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  kind: 'success' | 'error';
  message: string;
}

export interface ToastState {
  current: Toast | null;
}

const initialState: ToastState = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_state, action: PayloadAction<Toast>) => ({ current: action.payload }),
    toastExpired: () => initialState,
  },
});

export const { toastShown, toastExpired } = toastSlice.actions;
