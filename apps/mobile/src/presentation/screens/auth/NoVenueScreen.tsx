import type { ReactElement } from "react";
import { selectUser } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { Button, LoadingState, ScreenContainer, ScreenHeader } from "@/presentation/components";
import type { RootScreenProps } from "@/presentation/navigation/routes";
import { CreateVenueForm } from "@/presentation/screens/venues/CreateVenueForm";
import { InvitationCard } from "@/presentation/screens/venues/InvitationCard";
import { useInvitations } from "@/presentation/screens/venues/useInvitations";
import { Introduction } from "./Introduction";

/** Offers the user's invitations, or else Create venue. */
export function NoVenueScreen({ navigation }: RootScreenProps<"NoVenue">): ReactElement {
  const email = useAppSelector(selectUser)?.email ?? "";
  const { invitations, isLoading } = useInvitations();

  function openAccount(): void {
    navigation.navigate("SettingsStack", { screen: "Account" });
  }

  return (
    <>
      <ScreenHeader title="" actions={[{ label: "Account", onPress: openAccount }]} />
      {isLoading && <LoadingState message="Looking for your invitations" />}
      {!isLoading && invitations.length === 0 && (
        <CreateVenueForm>
          <Introduction
            title="Create your venue"
            message={`Joining a team instead? Ask its owner to invite ${email}, and the invitation appears here.`}
          />
        </CreateVenueForm>
      )}
      {invitations.length > 0 && (
        <ScreenContainer>
          <Introduction title="You're invited" message={`A team is waiting for ${email}.`} />
          {invitations.map((invitation) => (
            <InvitationCard key={invitation.id} invitation={invitation} />
          ))}
          <Button
            variant="plain"
            label="Create my own venue"
            onPress={() => navigation.navigate("SettingsStack", { screen: "CreateVenue" })}
          />
        </ScreenContainer>
      )}
    </>
  );
}
