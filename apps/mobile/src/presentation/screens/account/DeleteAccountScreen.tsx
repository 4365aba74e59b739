import {
  ACCOUNT_DELETION_WARNING,
  VENUE_DELETION_WARNING,
  type SoleOwnedVenue,
  type VenueDecision,
} from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { deleteAccount, useListSoleOwnedVenuesQuery } from "@/application/account";
import { useAppDispatch } from "@/application/store/hooks";
import {
  ErrorState,
  LoadingState,
  RadioRow,
  SectionHeader,
  Text,
  useToast,
} from "@/presentation/components";
import { getMemberName } from "@/presentation/screens/team/member.text";
import { RenewalNotice } from "@/presentation/screens/venues/RenewalNotice";
import { DeletionForm } from "./DeletionForm";

interface VenueOptionsProps {
  venue: SoleOwnedVenue;
  decision: VenueDecision | undefined;
  onChange: (decision: VenueDecision) => void;
}

function VenueOptions({ venue, decision, onChange }: VenueOptionsProps): ReactElement {
  const { id: venueId, name, otherMembers, renewingStore } = venue;
  return (
    <>
      <View>
        <SectionHeader title={`You are the only owner of ${name}`} />
        <Text variant="caption" color="textMuted">
          {otherMembers.length > 0
            ? "Choose what happens to it."
            : "To keep the venue, first invite another owner under Team."}
        </Text>
        {otherMembers.map((member) => (
          <RadioRow
            key={member.id}
            title={`Make ${getMemberName(member)} the owner`}
            subtitle={member.invitedEmail}
            isSelected={decision?.successorMemberId === member.id}
            onPress={() => onChange({ venueId, successorMemberId: member.id })}
          />
        ))}
        <RadioRow
          title={`Delete ${name}`}
          subtitle={VENUE_DELETION_WARNING}
          color="danger"
          isSelected={decision?.successorMemberId === null}
          onPress={() => onChange({ venueId, successorMemberId: null })}
        />
      </View>
      {renewingStore && <RenewalNotice store={renewingStore} />}
    </>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { data, error, refetch } = useListSoleOwnedVenuesQuery({});
  const [decisionsByVenueId, setDecisionsByVenueId] = useState<Record<string, VenueDecision>>({});
  if (!data) {
    return error ? (
      <ErrorState title="Couldn't check your venues" error={error} onRetry={refetch} />
    ) : (
      <LoadingState message="Checking your venues" />
    );
  }
  const decisions = data.venues.flatMap(({ id }) => decisionsByVenueId[id] ?? []);

  async function submitDeletion(): Promise<void> {
    try {
      await dispatch(deleteAccount(decisions));
    } catch (failure) {
      // A team may have changed since the options were loaded.
      void refetch();
      throw failure;
    }
    showToast("Your account is deleted");
  }

  return (
    <DeletionForm
      submitLabel="Delete my account"
      isSubmitDisabled={decisions.length < data.venues.length}
      onSubmit={submitDeletion}
    >
      <Text>{ACCOUNT_DELETION_WARNING}</Text>
      {data.venues.map((venue) => (
        <VenueOptions
          key={venue.id}
          venue={venue}
          decision={decisionsByVenueId[venue.id]}
          onChange={(decision) =>
            setDecisionsByVenueId({ ...decisionsByVenueId, [venue.id]: decision })
          }
        />
      ))}
    </DeletionForm>
  );
}
