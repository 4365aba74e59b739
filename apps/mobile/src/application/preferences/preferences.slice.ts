import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { AccentName, ThemeMode } from "@/config/theme";

interface PreferencesState {
  themeMode: ThemeMode;
  accent: AccentName;
  /** Venues whose setup checklist was completed or dismissed on this device. */
  setupFinishedVenueIds: string[];
}

const initialState: PreferencesState = {
  themeMode: "system",
  accent: "plum",
  setupFinishedVenueIds: [],
};

/** Settings of the device, which survive a sign-out. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    themeModeChanged(state, { payload: themeMode }: PayloadAction<ThemeMode>) {
      state.themeMode = themeMode;
    },
    accentChanged(state, { payload: accent }: PayloadAction<AccentName>) {
      state.accent = accent;
    },
    setupFinished(state, { payload: venueId }: PayloadAction<string>) {
      if (!state.setupFinishedVenueIds.includes(venueId)) state.setupFinishedVenueIds.push(venueId);
    },
  },
  selectors: {
    selectThemeMode: (state) => state.themeMode,
    selectAccent: (state) => state.accent,
    selectIsSetupFinished: (state, venueId: string) =>
      state.setupFinishedVenueIds.includes(venueId),
  },
});

export const { themeModeChanged, accentChanged, setupFinished } = preferencesSlice.actions;
export const { selectThemeMode, selectAccent, selectIsSetupFinished } = preferencesSlice.selectors;
