import { render, type RenderResult } from "@testing-library/react-native";
import type { ComponentType } from "react";
import type { SyncTiming } from "@/application/sync";
import { createApp } from "@/createApp";
import type { AppServices } from "@/domain/services.interface";
import { TestDevice, type TestDeviceOptions } from "./test-device";

beforeEach(() => {
  // Responses from the real server arrive at any time, so updates outside `act` are expected.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

/** A phone that renders the real screens. */
class TestApp extends TestDevice {
  /** This instance's queries. Testing Library sends events only to the instance rendered last. */
  screen!: RenderResult;
  private App!: ComponentType;

  renderScreens() {
    this.screen = render(<this.App />);
  }

  override async restart() {
    this.screen.unmount();
    await super.restart().finally(() => this.renderScreens());
  }

  protected override createApplication(services: AppServices, timing: SyncTiming) {
    const { App, ...application } = createApp(services, timing);
    this.App = App;
    return application;
  }
}

/** Renders the app against the test server, signed in as `user` if one is given. */
export async function launchApp(user?: { token: string }, options?: TestDeviceOptions) {
  const app = new TestApp(options);
  await app.start();
  if (user) await app.signIn(user);
  app.renderScreens();
  return app;
}
