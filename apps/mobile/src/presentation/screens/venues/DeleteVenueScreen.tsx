import { getRenewingStore, VENUE_DELETION_WARNING } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { useGetBillingOverviewQuery } from "@/application/billing";
import { useCurrentVenue } from "@/application/session";
import { useAppDispatch } from "@/application/store/hooks";
import { deleteVenue } from "@/application/team";
import { ErrorState, LoadingState } from "@/presentation/components";
import { DeletionForm } from "@/presentation/screens/account/DeletionForm";
import { Introduction } from "@/presentation/screens/auth/Introduction";
import { RenewalNotice } from "./RenewalNotice";

export function DeleteVenueScreen(): ReactElement {
  const dispatch = useAppDispatch();
  // After the deletion, another venue becomes current while this screen animates out.
  const [venue] = useState(useCurrentVenue());
  const { data: billing, error, refetch } = useGetBillingOverviewQuery({});
  if (!billing) {
    return error ? (
      <ErrorState title="Couldn't check your plan" error={error} onRetry={refetch} />
    ) : (
      <LoadingState message="Checking your plan" />
    );
  }
  const renewingStore = getRenewingStore(billing.subscription);
  return (
    <DeletionForm submitLabel="Delete this venue" onSubmit={() => dispatch(deleteVenue(venue.id))}>
      <Introduction
        title={`Delete ${venue.name}?`}
        message={`${VENUE_DELETION_WARNING} Your whole team loses access.`}
      />
      {renewingStore && <RenewalNotice store={renewingStore} />}
    </DeletionForm>
  );
}
