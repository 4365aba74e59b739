import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { useServices } from "@/application/services/useServices";
import type { Application } from "@/application/start-application";
import { useAppSelector } from "@/application/store/hooks";
import { selectIsRestored } from "@/application/sync";
import { FailureScreen } from "./FailureScreen";

interface RestoreGateProps {
  application: Application;
  children: ReactNode;
}

/**
 * Keeps the splash screen until the cache and the outbox have been read. After a failed read it
 * renders no screen, because the first mutation would overwrite the stored outbox.
 */
export function RestoreGate({ application, children }: RestoreGateProps): ReactNode {
  const { crashReporter } = useServices();
  const isRestored = useAppSelector(selectIsRestored);
  const [restoreError, setRestoreError] = useState<unknown>(null);

  useEffect(() => {
    application.restored.catch((error: unknown) => {
      crashReporter.reportError(error);
      setRestoreError(error);
    });
  }, [application, crashReporter]);

  useEffect(() => {
    if (isRestored || restoreError) SplashScreen.hide();
  }, [isRestored, restoreError]);

  if (isRestored) return children;
  if (!restoreError) return null;
  return (
    <FailureScreen
      title="Couldn't open your saved changes"
      message="If this keeps happening, restart your phone. Reinstalling Cloche deletes unsent changes."
      error={restoreError}
      onRetry={() => application.retryRestore().catch(setRestoreError)}
    />
  );
}
