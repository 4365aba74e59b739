import type { ReactElement } from "react";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { ScreenContainer } from "../layout/ScreenContainer";
import { ScreenHeader } from "../layout/ScreenHeader";
import { EmptyState } from "./EmptyState";

/** Replaces a screen whose record was deleted while it was open. `noun` is "menu", "item", ... */
export function DeletedRecordScreen({ noun }: { noun: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenContainer layout="fill">
      <ScreenHeader title="" />
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={`This ${noun} was deleted`}
        message="It is no longer part of your venue."
        action={{ label: "Go back", onPress: () => navigation.goBack() }}
      />
    </ScreenContainer>
  );
}
