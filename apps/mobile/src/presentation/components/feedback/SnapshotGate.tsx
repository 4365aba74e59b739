import type { ReactNode } from "react";
import { useAppSelector } from "@/application/store/hooks";
import { refreshSnapshot, selectSnapshotError, selectSnapshotStatus } from "@/application/sync";
import { useDispatchWithToast } from "@/presentation/hooks/useDispatchWithToast";
import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

/** Renders `children` once the venue's records are on the device, and loading or error until then. */
export function SnapshotGate({ children }: { children: ReactNode }): ReactNode {
  const dispatchWithToast = useDispatchWithToast();
  const status = useAppSelector(selectSnapshotStatus);
  const error = useAppSelector(selectSnapshotError);
  if (status === "ready") return children;
  if (status === "loading") return <LoadingState message="Loading your venue" />;
  return (
    <ErrorState
      title="Couldn't load your venue"
      error={error}
      onRetry={() => dispatchWithToast(refreshSnapshot())}
    />
  );
}
