import { invitationApi, teamApi, venueApi } from "@cloche/domain";
import type { Invitation, VenueCreation } from "@cloche/domain";
import { callApi } from "@/application/api";
import { refreshAccount, switchVenue } from "@/application/session";
import type { AppThunk } from "@/application/store/store.types";

export function createVenue(body: VenueCreation): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callApi(venueApi.createVenue, { body }));
    await dispatch(switchVenue(body.id));
  };
}

export function acceptInvitation({ id, venueId }: Invitation): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callApi(invitationApi.acceptInvitation, { params: { id } }));
    await dispatch(switchVenue(venueId));
  };
}

// These two take `venueId`, because the current venue can change while a confirmation is open.

export function leaveVenue(venueId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callApi(teamApi.leaveVenue, {}, { venueId }));
    await dispatch(refreshAccount());
  };
}

export function deleteVenue(venueId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callApi(venueApi.deleteVenue, {}, { venueId }));
    await dispatch(refreshAccount());
  };
}
