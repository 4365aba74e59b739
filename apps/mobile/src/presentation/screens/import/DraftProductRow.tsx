import { getCurrencyDecimalCount, LIMITS, type DraftProduct } from "@cloche/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { SPACING } from "@/config/theme";
import { Badge, FieldMessage, Notice, Text, Thumbnail } from "@/presentation/components";
import { acceptDoubtfulPrices } from "./doubtful-price.rules";
import { InlineInput } from "./InlineInput";
import {
  applyPriceAcceptance,
  applyProductEdit,
  getNameError,
  getPriceError,
  getRowError,
  isRowSelected,
  type EditRows,
  type RowEdit,
} from "./review.edits";
import type { NewProductRow } from "./review.rows";
import { ReviewRow } from "./ReviewRow";

interface DraftProductRowProps {
  row: NewProductRow;
  edit: RowEdit | undefined;
  onEdit: EditRows;
}

const DUPLICATE_LABELS = { menu: "Already in this menu", draft: "Listed above" };

interface FlaggedPriceMessageProps {
  draft: DraftProduct;
  onAccept: () => void;
}

function FlaggedPriceMessage({ draft, onAccept }: FlaggedPriceMessageProps): ReactElement {
  const { currency } = useCurrentVenue();
  const priceText = draft.flagged ? draft.unparsedPrice : undefined;
  return acceptDoubtfulPrices(draft, currency) ? (
    <Notice
      tone="warning"
      message={`Is “${priceText}” right? Hidden from guests until confirmed.`}
      action={{ label: "Accept", onPress: onAccept }}
    />
  ) : (
    <Text variant="caption" color="warning">
      {priceText ? `Couldn't read “${priceText}”.` : "No price."} Hidden from guests until
      confirmed.
    </Text>
  );
}

export const DraftProductRow = memo(function DraftProductRow({
  row,
  edit,
  onEdit,
}: DraftProductRowProps): ReactElement {
  const { currency } = useCurrentVenue();
  const { key, duplicateIn } = row;
  const draft = applyPriceAcceptance(row.draft, edit, currency);
  const product = applyProductEdit(draft, edit, currency);
  const title = draft.name || (Object.values(draft.nameTranslations ?? {})[0] ?? "");
  const isSelected = isRowSelected(row, edit);
  const error = isSelected ? getRowError(edit, currency) : undefined;
  const details = [draft.portion, draft.description].filter(Boolean).join(" · ");

  function renderPriceInput(index: number, label: string, price: string | null): ReactElement {
    const text = edit?.priceTexts?.[index];
    const draftText =
      price && getCurrencyDecimalCount(currency) === 0 ? String(Number(price)) : price;
    return (
      <InlineInput
        label={`Price of ${label}`}
        inputMode="decimal"
        selectTextOnFocus
        placeholder={draft.marketPrice ? "Market" : "Price"}
        value={text ?? draftText ?? ""}
        isInvalid={isSelected && getPriceError(text, currency) !== undefined}
        isDimmed={!isSelected}
        onChangeText={(nextText) =>
          onEdit([key], { priceTexts: { ...edit?.priceTexts, [index]: nextText } })
        }
        style={styles.price}
      />
    );
  }

  return (
    <ReviewRow
      label={title}
      value={isSelected}
      onChange={(value) => onEdit([key], { isSelected: value })}
    >
      <View style={styles.line}>
        <InlineInput
          label={`Name of ${title}`}
          multiline
          value={product.name}
          placeholder={title}
          maxLength={LIMITS.nameLength}
          isInvalid={isSelected && getNameError(edit) !== undefined}
          isDimmed={!isSelected}
          onChangeText={(name) => onEdit([key], { name })}
          style={styles.name}
        />
        {draft.variants.length === 0 &&
          renderPriceInput(0, title, draft.flagged ? null : draft.price)}
      </View>
      {draft.variants.map(({ name, price }, index) => (
        <View key={index} style={[styles.line, styles.variant]}>
          <InlineInput
            label={`Size ${index + 1} of ${title}`}
            multiline
            value={product.variants[index]?.name}
            placeholder="Size"
            style={styles.name}
            maxLength={LIMITS.nameLength}
            isDimmed={!isSelected}
            onChangeText={(nextName) =>
              onEdit([key], { variantNames: { ...edit?.variantNames, [index]: nextName } })
            }
          />
          {renderPriceInput(index, `${title}, ${name || `size ${index + 1}`}`, price)}
        </View>
      ))}
      {(draft.imageUrl !== null || details !== "") && (
        <View style={styles.line}>
          {draft.imageUrl !== null && <Thumbnail uri={draft.imageUrl} />}
          <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.details}>
            {details}
          </Text>
        </View>
      )}
      {duplicateIn && (
        <View style={styles.line}>
          <Badge icon="copy-outline" label={DUPLICATE_LABELS[duplicateIn]} />
        </View>
      )}
      <FieldMessage error={error} />
      {isSelected && product.flagged && !error && (
        <FlaggedPriceMessage
          draft={draft}
          onAccept={() => onEdit([key], { isPriceAccepted: true, priceTexts: {} })}
        />
      )}
    </ReviewRow>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  variant: { paddingStart: SPACING.lg },
  name: { flex: 1 },
  price: { alignSelf: "flex-start", width: 92, textAlign: "right" },
  details: { flex: 1 },
});
