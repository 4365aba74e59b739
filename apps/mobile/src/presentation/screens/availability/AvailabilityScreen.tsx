import type { ReactElement } from "react";
import { ScreenContainer, SnapshotGate } from "@/presentation/components";
import { AvailabilityList } from "./AvailabilityList";

export function AvailabilityScreen(): ReactElement {
  return (
    <ScreenContainer layout="fill">
      <SnapshotGate>
        <AvailabilityList />
      </SnapshotGate>
    </ScreenContainer>
  );
}
