import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  kind: 'success' | 'error';
  message: string;
}

export interface ToastState {
  current: Toast | null;
  /** While a sheet is open, the toast shows at the top of the screen, clear of its buttons. */
  openSheetCount: number;
}

const initialState: ToastState = { current: null, openSheetCount: 0 };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (state, action: PayloadAction<Toast>) => ({ ...state, current: action.payload }),
    toastExpired: state => ({ ...state, current: null }),
    sheetOpened: state => ({ ...state, openSheetCount: state.openSheetCount + 1 }),
    sheetClosed: state => ({ ...state, openSheetCount: state.openSheetCount - 1 }),
  },
});

export const { toastShown, toastExpired, sheetOpened, sheetClosed } = toastSlice.actions;
