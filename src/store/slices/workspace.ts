import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './account';

export interface WorkspaceState {
  orgId: string | null;
  siteId: string | null;
}

const initialState: WorkspaceState = { orgId: null, siteId: null };

export const workspaceSlice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    siteSelected: (_, action: PayloadAction<{ orgId: string; siteId: string }>) => action.payload,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { siteSelected } = workspaceSlice.actions;
