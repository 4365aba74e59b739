import { getLocalizedText } from "@cloche/domain";
import { renderModelPage, type ModelPageMessage } from "@cloche/guest-menu/model-page";
import { Image } from "expo-image";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { selectMediaById } from "@/application/media";
import { selectProductById } from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { RADIUS, SPACING } from "@/config/theme";
import {
  DeletedRecordScreen,
  Notice,
  ScreenContainer,
  ScreenHeader,
  Text,
} from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import type { CaptureStackParams, FeatureScreenProps } from "@/presentation/navigation/routes";

type ModelViewerScreenProps = FeatureScreenProps<CaptureStackParams, "ModelViewer">;

interface ModelWebViewProps {
  modelUrl: string;
  label: string;
  onResult: (result: ModelPageMessage) => void;
}

function ModelWebView({ modelUrl, label, onResult }: ModelWebViewProps): ReactElement {
  const source = useMemo(
    () => ({ html: renderModelPage({ modelUrl, label }), baseUrl: new URL(modelUrl).origin }),
    [modelUrl, label],
  );
  const reportFailure = (): void => onResult("failed");
  return (
    <WebView
      aria-label={label}
      source={source}
      scrollEnabled={false}
      style={styles.webView}
      onMessage={({ nativeEvent }) => onResult(nativeEvent.data === "loaded" ? "loaded" : "failed")}
      onError={reportFailure}
      onRenderProcessGone={reportFailure}
      onContentProcessDidTerminate={reportFailure}
    />
  );
}

/** Shows a finished model with the viewer that guests get. Its poster stays until it has loaded. */
export function ModelViewerScreen({ route }: ModelViewerScreenProps): ReactElement {
  const colors = useColors();
  const { defaultLang } = useCurrentVenue();
  const media = useAppSelector((state) => selectMediaById(state, route.params.mediaId));
  const product = useAppSelector((state) => media && selectProductById(state, media.productId));
  const [status, setStatus] = useState<ModelPageMessage | "loading">("loading");
  if (!media?.url || !product) return <DeletedRecordScreen noun="model" />;

  const name = getLocalizedText(product.names, defaultLang);
  return (
    <ScreenContainer layout="fill">
      <ScreenHeader title={name} />
      <View style={styles.content}>
        <View style={[styles.stage, { backgroundColor: colors.card }]}>
          {status !== "loaded" && (
            <Image
              source={media.thumbUrl}
              alt={name}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
          {status !== "failed" && (
            <ModelWebView modelUrl={media.url} label={`3D model of ${name}`} onResult={setStatus} />
          )}
        </View>
        {status === "failed" ? (
          <Notice
            tone="danger"
            message="The model didn't load. Check your connection."
            action={{ label: "Retry", onPress: () => setStatus("loading") }}
          />
        ) : (
          <Text color="textMuted" align="center">
            {status === "loaded" ? "Drag to rotate, and pinch to zoom." : "Loading the model…"}
          </Text>
        )}
        <Notice
          icon="resize-outline"
          message={
            media.isTrueSize
              ? "Guests see this dish on their table at its true size."
              : "This dish was captured without a width, so guests can resize it on their table."
          }
        />
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.lg, padding: SPACING.screen },
  stage: { flex: 1, overflow: "hidden", borderRadius: RADIUS.control },
  webView: { backgroundColor: "transparent" },
});
