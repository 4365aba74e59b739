import { act } from "@testing-library/react-native";
import { Linking } from "react-native";

const listeners = new Set<(event: { url: string }) => void>();

beforeEach(() => {
  jest.mocked(Linking).addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Delivers `url` to the running app, as the system does after a tap on a link. */
export function openLink(url: string) {
  act(() => listeners.forEach((listener) => listener({ url })));
}

/** Makes `url` the link that starts the next app. */
export function setLaunchLink(url: string) {
  jest.mocked(Linking).getInitialURL.mockResolvedValueOnce(url);
}
