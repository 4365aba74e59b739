import { hasPermission } from "@cloche/domain";
import { createStackNavigator } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { selectCurrentVenue, selectSessionId } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { NoVenueScreen } from "@/presentation/screens/auth/NoVenueScreen";
import { VerifyEmailScreen } from "@/presentation/screens/auth/VerifyEmailScreen";
import { PaywallScreen } from "@/presentation/screens/paywall/PaywallScreen";
import { FailedMutationsScreen } from "@/presentation/screens/sync/FailedMutationsScreen";
import { DrawerNavigator } from "./DrawerNavigator";
import type { RootStackParams } from "./routes";
import { getStackOptions } from "./screen.options";
import { AuthStack } from "./stacks/AuthStack";
import { DesignStack } from "./stacks/DesignStack";
import { ImportStack } from "./stacks/ImportStack";
import { MenuStack } from "./stacks/MenuStack";
import { CaptureStack } from "./stacks/CaptureStack";
import { SettingsStack } from "./stacks/SettingsStack";
import { TableStack } from "./stacks/TableStack";
import { useMembershipToasts } from "./useMembershipToasts";
import { useVerificationLinks } from "./useVerificationLinks";

const Stack = createStackNavigator<RootStackParams>();

/** A nested navigator draws its own headers. */
const NESTED = { headerShown: false };

export function RootNavigator(): ReactElement {
  const sessionId = useAppSelector(selectSessionId);
  const isSignedIn = sessionId !== null;
  const venue = useAppSelector(selectCurrentVenue);
  useVerificationLinks();
  useMembershipToasts();
  return (
    <Stack.Navigator screenOptions={getStackOptions}>
      {!isSignedIn && <Stack.Screen name="AuthStack" component={AuthStack} options={NESTED} />}
      {isSignedIn && !venue && <Stack.Screen name="NoVenue" component={NoVenueScreen} />}
      {isSignedIn && venue && (
        // `navigationKey` closes every screen of the previous venue when the user switches.
        <Stack.Group navigationKey={venue.id}>
          <Stack.Screen name="Drawer" component={DrawerNavigator} options={NESTED} />
          <Stack.Screen name="FailedMutations" component={FailedMutationsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          {hasPermission(venue.role, "menu:write") && (
            <Stack.Group screenOptions={NESTED}>
              <Stack.Screen name="MenuStack" component={MenuStack} />
              <Stack.Screen name="CaptureStack" component={CaptureStack} />
              <Stack.Screen name="ImportStack" component={ImportStack} />
              <Stack.Screen name="DesignStack" component={DesignStack} />
              <Stack.Screen name="TableStack" component={TableStack} />
            </Stack.Group>
          )}
        </Stack.Group>
      )}
      {/* These need no venue. They close when the session, the venue or the role changes. */}
      <Stack.Group navigationKey={[sessionId, venue?.id, venue?.role].join()}>
        {isSignedIn && (
          <Stack.Screen name="SettingsStack" component={SettingsStack} options={NESTED} />
        )}
        <Stack.Screen name="Verification" component={VerifyEmailScreen} options={{ title: "" }} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
