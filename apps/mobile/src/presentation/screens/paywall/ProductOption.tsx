import { CREDITS_BY_SKU, type Sku } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "@/config/theme";
import type { StoreProduct } from "@/domain/billing/billing.interface";
import { Badge, Icon, Text, Touchable } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { formatBilledPrice, getSkuTitle } from "./billing.text";

/** Months or credits. */
const UNIT_COUNT_BY_SKU: Record<Sku, number> = {
  ...CREDITS_BY_SKU,
  premium_monthly: 1,
  premium_yearly: 12,
};

function getUnitPrice({ sku, amount }: StoreProduct): number {
  return (amount ?? 0) / UNIT_COUNT_BY_SKU[sku];
}

/** Rounds down, so that a saving is never overstated. */
function getSavingPercent(product: StoreProduct, products: StoreProduct[]): number {
  if (!product.amount) return 0;
  return Math.floor(100 * (1 - getUnitPrice(product) / Math.max(...products.map(getUnitPrice))));
}

interface ProductOptionProps {
  product: StoreProduct;
  /** Every product on offer, to compare prices with. */
  products: StoreProduct[];
  isSelected: boolean;
  onPress: () => void;
}

export function ProductOption({
  product,
  products,
  isSelected,
  onPress,
}: ProductOptionProps): ReactElement {
  const colors = useColors();
  const title = getSkuTitle(product.sku);
  const price = formatBilledPrice(product);
  const savingPercent = getSavingPercent(product, products);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${price}`}
      onPress={onPress}
      style={[styles.option, { borderColor: isSelected ? colors.primary : colors.border }]}
    >
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        color={isSelected ? "primary" : "textMuted"}
      />
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {title}
        </Text>
        <Text variant="heading">{price}</Text>
      </View>
      {savingPercent > 0 && (
        <View>
          <Badge tone="success" label={`Save ${savingPercent}%`} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1 },
});
