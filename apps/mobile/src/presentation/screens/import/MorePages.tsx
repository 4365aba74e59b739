import { IMPORT_LIMITS, type ImportDraft } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "@/application/store/hooks";
import { selectIsOnline } from "@/application/sync";
import { SPACING } from "@/config/theme";
import { LoadingState } from "@/presentation/components";
import { FailureNotice } from "./FailureNotice";
import { SuggestedLinks } from "./SuggestedLinks";
import { useDraftReader } from "./useDraftReader";

interface MorePagesProps {
  suggestedUrls: string[];
  onDraft: (draft: ImportDraft) => void;
}

/** Offers the site's other menu pages. A tap adds that page's items to the review. */
export function MorePages({ suggestedUrls, onDraft }: MorePagesProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { state, readLink } = useDraftReader();
  const [addedUrls, setAddedUrls] = useState<string[]>([]);
  const failure = state.status === "failed" ? state.failure : undefined;
  const urls = [...new Set([...(failure?.suggestedUrls ?? []), ...suggestedUrls])]
    .filter((url) => !addedUrls.includes(url))
    .slice(0, IMPORT_LIMITS.suggestedUrlCount);

  async function addPage(url: string): Promise<void> {
    const draft = await readLink(url);
    if (!draft) return;
    setAddedUrls([...addedUrls, url]);
    onDraft(draft);
  }

  return (
    <View style={styles.section}>
      {failure && <FailureNotice failure={failure} />}
      {state.status === "reading" ? (
        <LoadingState message="Reading the page…" />
      ) : (
        <SuggestedLinks
          title="Add more from this site"
          urls={urls}
          disabled={!isOnline}
          onPress={addPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingVertical: SPACING.lg },
});
