import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SERVER_URL } from '../../config/server';
import type { Schemas } from '../../types/api';

export interface AccountState {
  serverUrl: string;
  /** The last answer of `GET /me`, or null while signed out. */
  me: Schemas['Me'] | null;
  /** The error code that ended the last auth session, unless the user signed out. */
  signOutCause: string | null;
  /** The organisations that the user has lost, until they dismiss the notice. */
  endedMemberships: Schemas['OwnMembership'][];
}

const initialState: AccountState = {
  serverUrl: DEFAULT_SERVER_URL,
  me: null,
  signOutCause: null,
  endedMemberships: [],
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    serverChanged(state, action: PayloadAction<string>) {
      state.serverUrl = action.payload;
      state.signOutCause = null;
    },
    signedIn(state, action: PayloadAction<Schemas['Me']>) {
      state.me = action.payload;
      state.signOutCause = null;
    },
    meReceived(state, action: PayloadAction<Schemas['Me']>) {
      if (state.me?.id === action.payload.id) {
        const orgIds = action.payload.memberships.map(({ orgId }) => orgId);
        state.endedMemberships = state.me.memberships
          .concat(state.endedMemberships)
          .filter(({ orgId }) => !orgIds.includes(orgId));
        state.me = action.payload;
      }
    },
    endedMembershipDismissed(state, action: PayloadAction<string>) {
      state.endedMemberships = state.endedMemberships.filter(
        ({ orgId }) => orgId !== action.payload,
      );
    },
    signedOut(state, action: PayloadAction<{ cause: string | null }>) {
      state.me = null;
      state.endedMemberships = [];
      state.signOutCause = action.payload.cause;
    },
  },
});

export const { serverChanged, signedIn, meReceived, endedMembershipDismissed, signedOut } =
  accountSlice.actions;
