import { createStackNavigator } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { AccountScreen } from "@/presentation/screens/account/AccountScreen";
import { DeleteAccountScreen } from "@/presentation/screens/account/DeleteAccountScreen";
import { DisplayNameScreen } from "@/presentation/screens/account/DisplayNameScreen";
import { PasswordScreen } from "@/presentation/screens/account/PasswordScreen";
import { InviteMemberScreen } from "@/presentation/screens/team/InviteMemberScreen";
import { CreateVenueForm } from "@/presentation/screens/venues/CreateVenueForm";
import { DeleteVenueScreen } from "@/presentation/screens/venues/DeleteVenueScreen";
import { VenueSettingsScreen } from "@/presentation/screens/venues/VenueSettingsScreen";
import { VenuesScreen } from "@/presentation/screens/venues/VenuesScreen";
import type { SettingsStackParams } from "../routes";
import { getStackOptions } from "../screen.options";

const { Navigator, Screen } = createStackNavigator<SettingsStackParams>();

export function SettingsStack(): ReactElement {
  return (
    <Navigator screenOptions={getStackOptions}>
      <Screen name="Account" component={AccountScreen} options={{ title: "Account" }} />
      <Screen name="DisplayName" component={DisplayNameScreen} options={{ title: "Name" }} />
      <Screen name="Password" component={PasswordScreen} options={{ title: "Change password" }} />
      <Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: "Delete account" }}
      />
      <Screen name="Venues" component={VenuesScreen} />
      <Screen name="CreateVenue" component={CreateVenueForm} options={{ title: "New venue" }} />
      <Screen
        name="VenueSettings"
        component={VenueSettingsScreen}
        options={{ title: "Venue settings" }}
      />
      <Screen
        name="DeleteVenue"
        component={DeleteVenueScreen}
        options={{ title: "Delete venue" }}
      />
      <Screen
        name="InviteMember"
        component={InviteMemberScreen}
        options={{ title: "Invite a member" }}
      />
    </Navigator>
  );
}
