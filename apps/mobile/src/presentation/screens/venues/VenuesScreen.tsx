import { ROLE_NAMES } from "@cloche/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import { selectVenues, switchVenue, useCurrentVenue } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import {
  Avatar,
  ConnectionNotice,
  Notice,
  RadioRow,
  ScreenContainer,
  ScreenHeader,
  SectionHeader,
} from "@/presentation/components";
import { useAsyncAction } from "@/presentation/hooks";
import type { FeatureScreenProps, SettingsStackParams } from "@/presentation/navigation/routes";
import { InvitationCard } from "./InvitationCard";
import { useInvitations } from "./useInvitations";
import { VENUE_TYPE_NAMES } from "./venue.options";

export function VenuesScreen({
  navigation,
}: FeatureScreenProps<SettingsStackParams, "Venues">): ReactElement {
  const dispatch = useAppDispatch();
  const venues = useAppSelector(selectVenues);
  const currentVenueId = useCurrentVenue().id;
  const { invitations } = useInvitations();
  const selection = useAsyncAction(async (venueId: string) => {
    if (venueId === currentVenueId) navigation.goBack();
    else await dispatch(switchVenue(venueId));
  });
  return (
    <ScreenContainer>
      <ScreenHeader
        title="Your venues"
        actions={[
          { label: "New venue", icon: "add", onPress: () => navigation.navigate("CreateVenue") },
        ]}
      />
      <ConnectionNotice subject="Switching venue" />
      {selection.errorMessage !== null && <Notice tone="danger" message={selection.errorMessage} />}
      <View>
        {venues.map(({ id, name, type, role }) => (
          <RadioRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={`${VENUE_TYPE_NAMES[type]} · ${ROLE_NAMES[role]}`}
            isSelected={id === currentVenueId}
            disabled={selection.isPending}
            onPress={() => selection.run(id)}
          />
        ))}
      </View>
      {invitations.length > 0 && <SectionHeader title="Invitations" />}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
    </ScreenContainer>
  );
}
