import { PREVIEW_PAGE_SIZE, type PreviewPage } from "@cloche/guest-menu/preview";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
import { IconButton, Text } from "@/presentation/components";
import { formatNumber, formatProductCount } from "@/presentation/text/count.text";

interface PreviewPagerProps {
  page: PreviewPage;
  onChange: (pageIndex: number) => void;
}

/** Renders nothing for a menu that fits one page. */
export function PreviewPager({ page, onChange }: PreviewPagerProps): ReactElement | null {
  const { pageIndex, productCount } = page;
  if (productCount <= PREVIEW_PAGE_SIZE) return null;
  const startIndex = pageIndex * PREVIEW_PAGE_SIZE;
  const endIndex = startIndex + page.snapshot.products.length;
  const range = [startIndex + 1, endIndex].map(formatNumber).join("–");
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label="Previous items"
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <View style={styles.texts}>
        <Text variant="label" align="center" aria-live="polite">
          {`${range} of ${formatProductCount(productCount)}`}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          Guests see them all on one page
        </Text>
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next items"
        disabled={endIndex === productCount}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.sm },
  texts: { flex: 1 },
});
