import type { User, UserVenue } from "@cloche/domain";
import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { stateReset } from "@/application/store/actions";
import type { Account } from "@/domain/accounts/accounts.interface";

interface SessionState {
  /** Tells one sign-in from the next; it is not the token. `null` when signed out or expired. */
  sessionId: string | null;
  /** Kept after an expiry, so that the same user resumes with their cache. */
  user: User | null;
  venues: UserVenue[];
  currentVenueId: string | null;
}

const initialState: SessionState = {
  sessionId: null,
  user: null,
  venues: [],
  currentVenueId: null,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted(state, { payload: sessionId }: PayloadAction<string>) {
      state.sessionId = sessionId;
    },
    sessionExpired(state) {
      state.sessionId = null;
    },
    accountLoaded(state, { payload: { user, venues } }: PayloadAction<Account>) {
      const currentVenue = venues.find(({ id }) => id === state.currentVenueId) ?? venues[0];
      return copyWithStructuralSharing<SessionState>(original(state), {
        sessionId: state.sessionId,
        user,
        venues,
        currentVenueId: currentVenue?.id ?? null,
      });
    },
    venueSelected(state, { payload: venueId }: PayloadAction<string>) {
      if (state.venues.some(({ id }) => id === venueId)) state.currentVenueId = venueId;
    },
  },
  extraReducers(builder) {
    builder.addCase(stateReset, () => initialState);
  },
});

export const { sessionStarted, sessionExpired, accountLoaded, venueSelected } =
  sessionSlice.actions;
