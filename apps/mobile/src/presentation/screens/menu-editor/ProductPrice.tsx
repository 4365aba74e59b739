import { applyDiscount, formatPrice, type Product } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCurrentVenue } from "@/application/session";
import { Text } from "@/presentation/components";

function findLowestPrice({ price, variants }: Product): string | null {
  const variantPrices = variants.map((variant) => variant.price);
  return variantPrices.sort((first, second) => Number(first) - Number(second))[0] ?? price;
}

/** The price that guests pay, above the struck-through price before a discount. */
export function ProductPrice({ product }: { product: Product }): ReactElement | null {
  const { currency, defaultLang } = useCurrentVenue();
  const price = findLowestPrice(product);
  if (product.marketPrice) {
    return (
      <Text variant="caption" color="textMuted">
        Market price
      </Text>
    );
  }
  if (price === null || (product.flagged && Number(price) === 0)) return null;
  return (
    <View style={styles.container}>
      {product.variants.length > 1 && (
        <Text variant="caption" color="textMuted">
          from
        </Text>
      )}
      <Text variant="bodyStrong" color={product.discountPct > 0 ? "primary" : "text"}>
        {formatPrice(applyDiscount(price, product.discountPct, currency), currency, defaultLang)}
      </Text>
      {product.discountPct > 0 && (
        <Text variant="caption" color="textMuted" style={styles.oldPrice}>
          {formatPrice(price, currency, defaultLang)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "flex-end" },
  oldPrice: { textDecorationLine: "line-through" },
});
