import { getLocalizedText, type Allergen, type Product } from "@cloche/domain";
import { createSelector } from "@reduxjs/toolkit";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { selectCategoryById } from "@/application/categories";
import { saveProduct, selectMenuProducts, selectProductById } from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector, useAppStore } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import {
  ChevronRow,
  EmptyState,
  Notice,
  ScreenContainer,
  ScreenHeader,
} from "@/presentation/components";
import type { FeatureScreenProps, MenuStackParams } from "@/presentation/navigation/routes";
import { rebaseAllergens } from "@/presentation/screens/product/product-form.rebase";
import { useSameNameOffer } from "@/presentation/screens/product/useSameNameOffer";
import { formatProductCount } from "@/presentation/text/count.text";
import { DeclarationSheet } from "./DeclarationSheet";

type UndeclaredAllergensScreenProps = FeatureScreenProps<MenuStackParams, "UndeclaredAllergens">;

const selectUndeclaredProducts = createSelector([selectMenuProducts], (products) =>
  products.filter(({ allergens }) => allergens === null),
);

function UndeclaredRow({
  product,
  onPress,
}: {
  product: Product;
  onPress: () => void;
}): ReactElement {
  const { defaultLang } = useCurrentVenue();
  const category = useAppSelector((state) => selectCategoryById(state, product.categoryId));
  return (
    <ChevronRow
      title={getLocalizedText(product.names, defaultLang)}
      subtitle={category && getLocalizedText(category.names, defaultLang)}
      value="Declare"
      onPress={onPress}
    />
  );
}

export function UndeclaredAllergensScreen({
  navigation,
  route,
}: UndeclaredAllergensScreenProps): ReactElement {
  const store = useAppStore();
  const offerChange = useSameNameOffer();
  const products = useAppSelector((state) => selectUndeclaredProducts(state, route.params.menuId));
  const [selectedProduct, setSelectedProduct] = useState<Product>();

  async function declareAllergens(product: Product, selectedAllergens: Allergen[]): Promise<void> {
    const latest = selectProductById(store.getState(), product.id) ?? product;
    const allergens = rebaseAllergens(selectedAllergens, product.allergens, latest.allergens);
    await store.dispatch(saveProduct(product.id, { allergens }));
    await offerChange(product, { allergens });
    setSelectedProduct(undefined);
  }

  return (
    <ScreenContainer layout={products.length === 0 ? "scroll" : "fill"}>
      <ScreenHeader title="Undeclared allergens" />
      {products.length === 0 ? (
        <EmptyState
          icon="shield-checkmark-outline"
          title="Everything is declared"
          message="Guests can filter this whole menu by allergen."
          action={{ label: "Done", onPress: () => navigation.goBack() }}
        />
      ) : (
        <FlashList
          data={products}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Notice
              tone="warning"
              message={`${formatProductCount(products.length)} to declare. A guest's allergen filter never shows an undeclared item as safe.`}
              style={styles.notice}
            />
          }
          renderItem={({ item }) => (
            <UndeclaredRow product={item} onPress={() => setSelectedProduct(item)} />
          )}
        />
      )}
      {selectedProduct && (
        <DeclarationSheet
          product={selectedProduct}
          onDeclare={(allergens) => declareAllergens(selectedProduct, allergens)}
          onClose={() => setSelectedProduct(undefined)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACING.screen },
  notice: { marginBottom: SPACING.sm },
});
