import type { ReactElement } from "react";
import { View } from "react-native";
import { selectUser } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { ChevronRow, confirmAction, ListRow, ScreenContainer } from "@/presentation/components";
import type { FeatureScreenProps, SettingsStackParams } from "@/presentation/navigation/routes";
import { Introduction } from "@/presentation/screens/auth/Introduction";
import { useSignOut } from "@/presentation/screens/profile/useSignOut";

export function AccountScreen({
  navigation,
}: FeatureScreenProps<SettingsStackParams, "Account">): ReactElement {
  const user = useAppSelector(selectUser);
  const signOut = useSignOut();

  async function confirmSignOutEverywhere(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Sign out everywhere?",
      message: "You are signed out on this phone and on every other one.",
      confirmLabel: "Sign out",
    });
    if (isConfirmed) await signOut({ everywhere: true });
  }

  return (
    <ScreenContainer>
      {user && <Introduction title={user.displayName} message={user.email} />}
      <View>
        <ChevronRow
          icon="person-outline"
          title="Change name"
          onPress={() => navigation.navigate("DisplayName")}
        />
        <ChevronRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate("Password")}
        />
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => signOut()} />
        <ListRow
          icon="phone-portrait-outline"
          title="Sign out everywhere"
          subtitle="If a phone was lost or shared"
          onPress={confirmSignOutEverywhere}
        />
        <ChevronRow
          icon="trash-outline"
          color="danger"
          title="Delete account"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </View>
    </ScreenContainer>
  );
}
