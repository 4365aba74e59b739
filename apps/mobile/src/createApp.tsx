import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ComponentType, type ReactElement } from "react";
import { Provider } from "react-redux";
import { ServicesContext } from "@/application/services/useServices";
import { startApplication, type Application } from "@/application/start-application";
import { useAppSelector } from "@/application/store/hooks";
import { selectIsRestored, type SyncTiming } from "@/application/sync";
import type { AppServices } from "@/domain/services.interface";
import { AppRoot } from "@/presentation/AppRoot";

export interface MobileApp extends Application {
  /** The root component, for `registerRootComponent`. */
  App: ComponentType;
}

/** Keeps the splash screen until the cache and the outbox have been read. */
function RestoreGate(): ReactElement | null {
  const isRestored = useAppSelector(selectIsRestored);
  useEffect(() => {
    if (isRestored) SplashScreen.hide();
  }, [isRestored]);
  return isRestored ? <AppRoot /> : null;
}

export function createApp(services: AppServices, timing?: Partial<SyncTiming>): MobileApp {
  void SplashScreen.preventAutoHideAsync();
  const application = startApplication(services, timing);

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <Provider store={application.store}>
          <RestoreGate />
        </Provider>
      </ServicesContext>
    );
  }

  return { ...application, App };
}
