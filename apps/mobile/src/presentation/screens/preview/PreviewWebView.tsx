import type { Language } from "@cloche/domain";
import {
  createAddImageScript,
  createOpenProductScript,
  createPreviewUpdateScript,
  type PreviewMessage,
} from "@cloche/guest-menu/preview";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { useColors } from "@/presentation/hooks";

interface PreviewWebViewProps {
  html: string;
  /** The guest page's origin with a trailing slash. It serves the 3D viewer and the models. */
  baseUrl: string;
  openProductId?: string;
  readImage: (url: string) => Promise<string | null>;
  onSelectLanguage: (language: Language) => void;
  onFailure: () => void;
}

/** Loads `html` once, and patches later versions into the page, which keeps its scroll position. */
export function PreviewWebView({
  html,
  baseUrl,
  openProductId,
  readImage,
  onSelectLanguage,
  onFailure,
}: PreviewWebViewProps): ReactElement {
  const colors = useColors();
  const webViewRef = useRef<WebView>(null);
  const displayedHtmlRef = useRef(html);
  const [source] = useState({ html, baseUrl });
  // `onLoadEnd` would wait for the cover image, which can take long on a weak signal.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || html === displayedHtmlRef.current) return;
    displayedHtmlRef.current = html;
    webViewRef.current?.injectJavaScript(createPreviewUpdateScript(html));
  }, [isReady, html]);

  useEffect(() => {
    if (!isReady || !openProductId) return;
    webViewRef.current?.injectJavaScript(createOpenProductScript(openProductId));
  }, [isReady, openProductId]);

  async function sendImage(url: string): Promise<void> {
    const dataUrl = await readImage(url);
    if (dataUrl) webViewRef.current?.injectJavaScript(createAddImageScript(url, dataUrl));
  }

  function handleMessage(message: PreviewMessage): void {
    if (message.type === "ready") setIsReady(true);
    else if (message.type === "languageSelected") onSelectLanguage(message.lang);
    else void sendImage(message.url);
  }

  return (
    <View style={[styles.container, { backgroundColor: colors.card }]}>
      {!isReady && <ActivityIndicator color={colors.primary} style={StyleSheet.absoluteFill} />}
      <WebView
        ref={webViewRef}
        aria-label="Guest menu preview"
        source={source}
        style={styles.webView}
        // A URL outside the whitelist would skip the check below and open in another app.
        originWhitelist={["*"]}
        // iOS also asks for the initial load.
        onShouldStartLoadWithRequest={({ url }) => url === source.baseUrl}
        allowsLinkPreview={false}
        dataDetectorTypes={["none"]}
        onMessage={({ nativeEvent }) =>
          handleMessage(JSON.parse(nativeEvent.data) as PreviewMessage)
        }
        onError={onFailure}
        onRenderProcessGone={onFailure}
        onContentProcessDidTerminate={onFailure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  webView: { backgroundColor: "transparent" },
});
