import createConfig from "../app.config";

const mockConstants = { expoConfig: {} };
const mockBugsnag = { start: jest.fn(), notify: jest.fn() };
const mockRegisterRootComponent = jest.fn();

jest.mock("@bugsnag/expo", () => mockBugsnag);
jest.mock("expo", () => ({ registerRootComponent: mockRegisterRootComponent }));
jest.mock("expo-constants", () => mockConstants);
jest.mock("@/createApp", () => ({ createApp: (services) => ({ App: { services } }) }));
jest.mock("@/infrastructure/billing/store-billing.service", () => ({ StoreBilling: class {} }));
jest.mock("@/infrastructure/device-services", () => ({
  createDeviceServices: (apiUrl) => ({ apiUrl }),
}));

/** Runs the entry point of a build made with `variables`, and returns the app's services. */
function startProductionApp(variables = {}) {
  const environment = jest.replaceProperty(process, "env", {
    API_URL: "https://menu.example.com",
    ...variables,
  });
  try {
    mockConstants.expoConfig = JSON.parse(JSON.stringify(createConfig({ config: {} })));
  } finally {
    environment.restore();
  }
  jest.isolateModules(() => jest.requireActual("./index"));
  return mockRegisterRootComponent.mock.lastCall[0].services;
}

beforeEach(() => jest.clearAllMocks());

test("starts without a Bugsnag key", () => {
  startProductionApp();

  expect(mockRegisterRootComponent).toHaveBeenCalledTimes(1);
  expect(mockBugsnag.start).not.toHaveBeenCalled();
});

test("starts Bugsnag once, with the release stage", () => {
  startProductionApp({ BUGSNAG_API_KEY: "key", RELEASE_STAGE: "staging" });

  expect(mockBugsnag.start.mock.calls).toEqual([[{ apiKey: "key", releaseStage: "staging" }]]);
});

test("starts when Bugsnag cannot read the keystore", () => {
  const keystoreError = new Error("Could not decrypt the value");
  const logError = jest.spyOn(console, "error").mockImplementationOnce(() => {});
  mockBugsnag.start.mockImplementationOnce(() => {
    throw keystoreError;
  });

  startProductionApp({ BUGSNAG_API_KEY: "key" });

  expect(mockRegisterRootComponent).toHaveBeenCalledTimes(1);
  expect(logError).toHaveBeenCalledWith(keystoreError);
});

test("ignores a trailing slash in API_URL", () => {
  const { apiUrl } = startProductionApp({ API_URL: "https://menu.example.com/" });

  expect(apiUrl).toBe("https://menu.example.com");
});

test.each(["", "menu.example.com", "http://menu.example.com"])(
  "refuses to build with API_URL=%s",
  (apiUrl) => {
    expect(() => startProductionApp({ API_URL: apiUrl })).toThrow("Set API_URL");
  },
);
