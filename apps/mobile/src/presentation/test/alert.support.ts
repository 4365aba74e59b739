import { act, waitFor } from "@testing-library/react-native";
import { Alert } from "react-native";

let openAlerts = [];

beforeEach(() => {
  openAlerts = [];
  jest.spyOn(Alert, "alert").mockImplementation((title, message, buttons = [{ text: "OK" }]) => {
    openAlerts.push({ title, message, buttons });
  });
});

/** Waits for a native alert, and returns its `title`, `message` and `buttons`. */
export function findAlert() {
  return waitFor(() => {
    if (openAlerts.length === 0) throw new Error("No alert is open");
    return openAlerts[0];
  });
}

export async function pressAlertButton(label) {
  const { title, buttons } = await findAlert();
  const button = buttons.find(({ text }) => text === label);
  if (!button) throw new Error(`Alert "${title}" has no button "${label}"`);
  openAlerts.shift();
  await act(async () => button.onPress?.());
}
