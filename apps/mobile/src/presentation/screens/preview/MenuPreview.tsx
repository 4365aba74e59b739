import type { MenuSnapshot } from "@cloche/domain";
import { getPreviewPage, renderPreviewPage } from "@cloche/guest-menu/preview";
import { useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { EmptyState } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import type { PreviewDraft } from "./preview.rules";
import { PreviewPager } from "./PreviewPager";
import { PreviewToolbar } from "./PreviewToolbar";
import { PreviewWebView } from "./PreviewWebView";
import { usePreviewContent } from "./usePreviewContent";
import type { PreviewSettings } from "./usePreviewSettings";

interface MenuPreviewProps {
  savedSnapshot: MenuSnapshot;
  /** Must be memoised: each new object renders the page again. */
  draft: PreviewDraft;
  settings: PreviewSettings;
  openProductId?: string;
}

/** The guest page, rendered on the phone from its own records, so it needs no connection. */
export function MenuPreview({
  savedSnapshot,
  draft,
  settings,
  openProductId,
}: MenuPreviewProps): ReactElement {
  const colors = useColors();
  const venue = useCurrentVenue();
  const { snapshot, readImage } = usePreviewContent(savedSnapshot, draft);
  const [pageIndex, setPageIndex] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const { language, colorScheme, now } = settings;
  const { timeZone } = venue;

  const page = useMemo(
    () => getPreviewPage(snapshot, { now, timeZone, pageIndex, productId: openProductId }),
    [snapshot, now, timeZone, pageIndex, openProductId],
  );
  const html = useMemo(
    () => renderPreviewPage({ venue, snapshot: page.snapshot, language, colorScheme, now }),
    [venue, page.snapshot, language, colorScheme, now],
  );

  return (
    <View style={styles.container}>
      <PreviewToolbar menu={snapshot.menu} settings={settings} />
      <View style={[styles.page, { borderColor: colors.border }]}>
        {hasFailed ? (
          <ScrollView contentContainerStyle={styles.failure}>
            <EmptyState
              icon="eye-off-outline"
              title="The preview has stopped"
              message="Your changes are still here."
              secondaryAction={{ label: "Reload preview", onPress: () => setHasFailed(false) }}
            />
          </ScrollView>
        ) : (
          <PreviewWebView
            // Each page starts at its top.
            key={page.pageIndex}
            html={html}
            baseUrl={`${new URL(venue.url).origin}/`}
            openProductId={openProductId}
            readImage={readImage}
            onSelectLanguage={settings.setLanguage}
            onFailure={() => setHasFailed(true)}
          />
        )}
      </View>
      <PreviewPager page={page} onChange={setPageIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  page: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  failure: { flexGrow: 1 },
});
