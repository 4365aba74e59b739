import type { PreviewMessage } from "../page/preview-contract";

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export function postPreviewMessage(message: PreviewMessage): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}
