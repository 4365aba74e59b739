import { getLocalizedText } from "@cloche/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { SPACING } from "@/config/theme";
import { Text } from "@/presentation/components";
import { listProductChanges, listTextChanges, type ChangeText } from "./change.text";
import { isRowSelected, type EditRows, type RowEdit } from "./review.edits";
import type { CategoryUpdateRow, ProductUpdateRow } from "./review.rows";
import { ReviewRow } from "./ReviewRow";

interface UpdateRowProps {
  row: ProductUpdateRow | CategoryUpdateRow;
  edit: RowEdit | undefined;
  onEdit: EditRows;
}

function Change({ label, oldValue, newValue }: ChangeText): ReactElement {
  return (
    <View
      accessible
      aria-label={`${label}: ${oldValue ? `from ${oldValue} to ` : ""}${newValue}`}
      style={styles.change}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text>
        <Text color="textMuted" style={styles.oldValue}>
          {oldValue}
        </Text>
        {oldValue ? ` → ${newValue}` : newValue}
      </Text>
    </View>
  );
}

/** The old and new values of a stored product or category that a CSV file changes. */
export const UpdateRow = memo(function UpdateRow({
  row,
  edit,
  onEdit,
}: UpdateRowProps): ReactElement {
  const { defaultLang } = useCurrentVenue();
  const isProduct = row.type === "productUpdate";
  const title = isProduct ? getLocalizedText(row.stored.names, defaultLang) : "Category name";
  const changes = isProduct
    ? listProductChanges(row.stored, row.patch, defaultLang)
    : listTextChanges("Name", row.stored.names, row.changedNames, defaultLang);
  return (
    <ReviewRow
      label={title}
      value={isRowSelected(row, edit)}
      onChange={(isSelected) => onEdit([row.key], { isSelected })}
    >
      <Text variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      {changes.map((change, index) => (
        <Change key={index} {...change} />
      ))}
      {isProduct && row.draft.unparsedPrice !== undefined && (
        <Text variant="caption" color="warning">
          Couldn't read the price “{row.draft.unparsedPrice}”. The current one stays.
        </Text>
      )}
    </ReviewRow>
  );
});

const styles = StyleSheet.create({
  title: { paddingTop: 11 },
  change: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  oldValue: { textDecorationLine: "line-through" },
});
