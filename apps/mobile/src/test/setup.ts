import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";
import { resetFakeCamera } from "./fake-camera";

configure({ asyncUtilTimeout: 30_000 });

// React captures a stack trace for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// The preset's mock would record each of React's calls, of which there are several per component.
performance.now = Date.now;

// React Navigation reads the deprecated InteractionManager on import, in every test file.
jest.mock("react-native/Libraries/Utilities/warnOnce");

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

jest.mock("react-native/Libraries/Modal/Modal", () => ({
  __esModule: true,
  default: jest.requireActual("@/presentation/test/FakeModal").FakeModal,
}));

jest.mock("expo-camera", () => jest.requireActual("./fake-camera"));
beforeEach(resetFakeCamera);

jest.mock("react-native-webview", () => jest.requireActual("./fake-web-view"));

// Without measurements, FlashList renders every row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
  };
});
