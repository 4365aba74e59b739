import { fireEvent, screen, waitFor } from "@testing-library/react-native";

/** Presses, in order, the controls that have these accessibility labels. */
export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) fireEvent.press(await screen.findByLabelText(label));
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Compares counts, because Jest takes seconds to print an element for each failed attempt. */
export function waitUntilRemoved(text: string | RegExp) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** The drawer becomes visible through an animation, which Jest does not run. */
export async function openDrawerEntry(title: string) {
  await pressControls("Open navigation");
  const entry = screen
    .getAllByLabelText(title, { includeHiddenElements: true })
    .find(({ props }) => props.role === "menuitem");
  if (!entry) throw new Error(`The drawer has no entry "${title}"`);
  fireEvent.press(entry);
}

/** From an empty Home, creates the menu Brunch, its category Eggs and Shakshuka at 9.50. */
export async function createFirstProduct() {
  await pressControls("Create menu");
  await typeText("Name", "Brunch");
  await pressControls("Save", "Add item");
  await screen.findByText("New category");
  await typeText("Name", "Eggs");
  await pressControls("Save");
  await typeText("Price", "9,50");
  await typeText("Name", "Shakshuka");
  await pressControls("Save");
  await screen.findByLabelText("Actions for Shakshuka");
}
