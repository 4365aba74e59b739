import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { runInNewContext } from "node:vm";
import { injectJavaScript } from "@/test/fake-web-view";

const PREVIEW_LABEL = "Guest menu preview";

export function getPreviewProps() {
  return screen.getByLabelText(PREVIEW_LABEL).props;
}

/** Sends `message` as the page's script does. */
export async function postPreviewMessage(message: object) {
  const nativeEvent = { data: JSON.stringify(message) };
  fireEvent(await screen.findByLabelText(PREVIEW_LABEL), "message", { nativeEvent });
}

export function startPreviewPage() {
  injectJavaScript.mockClear();
  return postPreviewMessage({ type: "ready" });
}

/** Runs the injected scripts, and returns what they passed to the page. */
export function readPreviewPage() {
  const page = { html: getPreviewProps().source.html, openProductId: null, dataUrlsByUrl: {} };
  const clochePreview = {
    update: (html) => (page.html = html),
    openProduct: (productId) => (page.openProductId = productId),
    addImage: (url, dataUrl) => (page.dataUrlsByUrl[url] = dataUrl),
  };
  for (const [script] of injectJavaScript.mock.calls) {
    runInNewContext(script, { window: { clochePreview } });
  }
  return page;
}

/** Compares a boolean, because Jest would print the whole page for each failed attempt. */
export function waitForPreviewText(text: string) {
  return waitFor(() => expect(readPreviewPage().html.includes(text)).toBe(true));
}

/** Asks the app for the first image of `className`, and resolves with its answer. */
export async function requestPreviewImage(className: string) {
  await waitForPreviewText(`<img class="${className}"`);
  const [, url] = new RegExp(`<img class="${className}"[^>]* src="([^"]+)"`).exec(
    readPreviewPage().html,
  );
  await postPreviewMessage({ type: "imageRequested", url });
  await waitFor(() => expect(Object.keys(readPreviewPage().dataUrlsByUrl)).toContain(url));
  return readPreviewPage().dataUrlsByUrl[url];
}
