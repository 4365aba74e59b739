import { LIMITS } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, TYPOGRAPHY } from "@/config/theme";
import { FieldMessage, SwitchRow, Text } from "@/presentation/components";
import { InlineInput } from "./InlineInput";
import {
  getCategoryName,
  getNameError,
  isRowSelected,
  type EditRows,
  type ReviewEdits,
} from "./review.edits";
import type { CategoryRow } from "./review.rows";
import { ReviewRow } from "./ReviewRow";

interface DraftCategoryRowProps {
  row: CategoryRow;
  edits: ReviewEdits;
  onEdit: EditRows;
}

export function DraftCategoryRow({ row, edits, onEdit }: DraftCategoryRowProps): ReactElement {
  const { key, draft, children } = row;
  const edit = edits[key];
  const title =
    getCategoryName(row, undefined) || (Object.values(draft.nameTranslations ?? {})[0] ?? "");
  const selectedCount = children.filter((child) => isRowSelected(child, edits[child.key])).length;
  const error = selectedCount > 0 ? getNameError(edit) : undefined;
  return (
    <View style={styles.section}>
      <ReviewRow
        label={title}
        value={selectedCount === children.length || (selectedCount > 0 && "mixed")}
        onChange={(isSelected) =>
          onEdit(
            children.map((child) => child.key),
            { isSelected },
          )
        }
      >
        {children.some(({ type }) => type === "newProduct") ? (
          <View style={styles.fields}>
            <InlineInput
              label={`Name of category ${title}`}
              multiline
              value={getCategoryName(row, edit)}
              placeholder={title}
              maxLength={LIMITS.nameLength}
              isInvalid={error !== undefined}
              isDimmed={selectedCount === 0}
              onChangeText={(name) => onEdit([key], { name })}
              style={styles.name}
            />
            <FieldMessage error={error} />
            <SwitchRow
              icon="wine-outline"
              title="Contains alcohol"
              value={edit?.containsAlcohol ?? false}
              onChange={(containsAlcohol) => onEdit([key], { containsAlcohol })}
              style={styles.alcohol}
            />
          </View>
        ) : (
          <Text variant="heading">{title}</Text>
        )}
      </ReviewRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.lg },
  fields: { marginBottom: -SPACING.md },
  name: {
    fontSize: TYPOGRAPHY.heading.fontSize,
    fontWeight: TYPOGRAPHY.heading.fontWeight,
  },
  alcohol: { borderBottomWidth: 0 },
});
