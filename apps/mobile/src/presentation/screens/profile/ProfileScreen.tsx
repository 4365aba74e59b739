import { ROLE_NAMES } from "@cloche/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import { refreshBilling } from "@/application/billing";
import { selectUser, useCurrentVenue } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import {
  ChevronRow,
  ListRow,
  Notice,
  ScreenContainer,
  SectionHeader,
  Text,
} from "@/presentation/components";
import { usePermission, useRefreshControl } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { OwnerSections } from "./OwnerSections";
import { PlanSection } from "./PlanSection";
import { useSignOut } from "./useSignOut";

export function ProfileScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const venue = useCurrentVenue();
  const canManageBilling = usePermission("billing:manage");
  const signOut = useSignOut();
  const refreshControl = useRefreshControl(() => dispatch(refreshBilling()));
  return (
    <ScreenContainer refreshControl={refreshControl}>
      <View>
        <Text variant="title">{venue.name}</Text>
        <Text color="textMuted">{`${ROLE_NAMES[venue.role]} · ${user?.email ?? ""}`}</Text>
      </View>
      {canManageBilling ? (
        <OwnerSections />
      ) : (
        <>
          <PlanSection />
          <Notice message="The venue's owner manages the plan and buys credits." />
        </>
      )}
      <View>
        <SectionHeader title="This phone" />
        <ChevronRow
          icon="color-palette-outline"
          title="Theme and settings"
          onPress={() => navigation.navigate("Drawer", { screen: "Settings" })}
        />
        <ListRow icon="log-out-outline" color="danger" title="Sign out" onPress={() => signOut()} />
      </View>
    </ScreenContainer>
  );
}
