import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { InviteLink } from '../../domain/inviteLink';

export interface InviteLinkState {
  /** Held here because signing out remounts the navigator before the invite can open. */
  link: InviteLink | null;
}

const initialState: InviteLinkState = { link: null };

export const inviteLinkSlice = createSlice({
  name: 'inviteLink',
  initialState,
  reducers: {
    inviteLinkOpened: (_, action: PayloadAction<InviteLink>) => ({ link: action.payload }),
    inviteLinkHandled: () => initialState,
  },
});

export const { inviteLinkOpened, inviteLinkHandled } = inviteLinkSlice.actions;
