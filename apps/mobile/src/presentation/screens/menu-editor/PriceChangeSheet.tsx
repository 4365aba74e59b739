import { formatPrice, type Product } from "@cloche/domain";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { SPACING } from "@/config/theme";
import {
  BottomSheet,
  Button,
  Chip,
  ChipGroup,
  Icon,
  LabeledInput,
  ListRow,
  Text,
  SheetDiscardGuard,
} from "@/presentation/components";
import { formatCount } from "@/presentation/text/count.text";
import {
  listPriceChanges,
  parsePercent,
  type PriceChange,
  type PriceDirection,
} from "./price-change.rules";

interface PriceChangeSheetProps {
  products: Product[];
  onApply: (percent: number, pricedProducts: Product[]) => unknown;
  onClose: () => void;
}

function PriceChangeRow({ change }: { change: PriceChange }): ReactElement {
  const { currency, defaultLang } = useCurrentVenue();
  return (
    <ListRow
      title={change.name}
      trailing={
        <View style={styles.prices}>
          <Text color="textMuted">{formatPrice(change.oldPrice, currency, defaultLang)}</Text>
          <Icon name="arrow-forward" size={14} color="textMuted" />
          <Text variant="bodyStrong" color="primary">
            {formatPrice(change.newPrice, currency, defaultLang)}
          </Text>
        </View>
      }
    />
  );
}

/** Open while it is mounted, so that each use starts without a percentage. */
export function PriceChangeSheet({
  products,
  onApply,
  onClose,
}: PriceChangeSheetProps): ReactElement {
  const { defaultLang } = useCurrentVenue();
  const [direction, setDirection] = useState<PriceDirection>("raise");
  const [text, setText] = useState("");
  const { data: percent = 0, error } = parsePercent(text, direction);
  const changes = listPriceChanges(products, percent, defaultLang);

  function applyChanges(): void {
    onClose();
    onApply(percent, [...new Set(changes.map(({ product }) => product))]);
  }

  return (
    <BottomSheet
      title="Change prices"
      layout="fill"
      isOpen
      onClose={onClose}
      footer={
        <Button
          label={`Change ${formatCount(changes.length, "price")}`}
          disabled={percent === 0 || changes.length === 0}
          onPress={applyChanges}
        />
      }
    >
      {text !== "" && <SheetDiscardGuard />}
      <FlashList
        data={changes}
        renderItem={({ item }) => <PriceChangeRow change={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.controls}>
            <ChipGroup>
              <Chip
                role="radio"
                icon="trending-up"
                label="Raise"
                isSelected={direction === "raise"}
                onPress={() => setDirection("raise")}
              />
              <Chip
                role="radio"
                icon="trending-down"
                label="Lower"
                isSelected={direction === "lower"}
                onPress={() => setDirection("lower")}
              />
            </ChipGroup>
            <LabeledInput
              label="Percentage"
              suffix="%"
              inputMode="decimal"
              value={text}
              onChangeText={setText}
              error={text ? error?.issues[0]?.message : undefined}
            />
          </View>
        }
        ListEmptyComponent={<Text color="textMuted">None of these items has a price.</Text>}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.screen },
  controls: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  prices: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 6,
    maxWidth: "42%",
  },
});
