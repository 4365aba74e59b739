import * as SplashScreen from "expo-splash-screen";
import type { ComponentType, ReactElement } from "react";
import { Provider } from "react-redux";
import { ServicesContext } from "@/application/services/useServices";
import { startApplication, type Application } from "@/application/start-application";
import type { SyncTiming } from "@/application/sync";
import type { AppServices } from "@/domain/services.interface";
import { AppRoot } from "@/presentation/AppRoot";

export interface MobileApp extends Application {
  /** The root component, for `registerRootComponent`. */
  App: ComponentType;
}

export function createApp(services: AppServices, timing?: Partial<SyncTiming>): MobileApp {
  void SplashScreen.preventAutoHideAsync();
  const application = startApplication(services, timing);

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <Provider store={application.store}>
          <AppRoot application={application} />
        </Provider>
      </ServicesContext>
    );
  }

  return { ...application, App };
}
