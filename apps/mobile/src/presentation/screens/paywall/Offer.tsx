import { isSubscriptionSku, type Sku } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useGetStoreProductsQuery } from "@/application/billing";
import { useServices } from "@/application/services/useServices";
import { useCurrentVenue } from "@/application/session";
import { SPACING } from "@/config/theme";
import {
  Button,
  ConnectionNotice,
  Icon,
  LoadingState,
  Notice,
  ScreenContainer,
  Text,
} from "@/presentation/components";
import { formatBilledPrice, getSkuTitle } from "./billing.text";
import { getOfferTerms, PREMIUM_BENEFITS, type OfferHeading, type OfferType } from "./offer.text";
import { OfferLinks } from "./OfferLinks";
import { ProductOption } from "./ProductOption";
import { usePurchaseFlow } from "./usePurchaseFlow";

function PremiumBenefits(): ReactElement {
  return (
    <View style={styles.group}>
      {PREMIUM_BENEFITS.map(({ icon, text }) => (
        <View key={text} style={styles.benefit}>
          <Icon name={icon} size={20} color="primary" />
          <Text style={styles.fill}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

interface OfferProps {
  type: OfferType;
  heading: OfferHeading;
}

/** The paywall as an owner sees it. */
export function Offer({ type, heading }: OfferProps): ReactElement {
  const venue = useCurrentVenue();
  const { store } = useServices().billing;
  const flow = usePurchaseFlow();
  const { data = [], isFetching, refetch } = useGetStoreProductsQuery();
  const [selectedSku, setSelectedSku] = useState<Sku>();
  const products = data.filter(({ sku }) => isSubscriptionSku(sku) === (type === "premium"));
  const selectedProduct = products.find(({ sku }) => sku === selectedSku) ?? products[0];

  function getButtonLabel(): string {
    if (!selectedProduct) return type === "premium" ? "Subscribe" : "Buy";
    const action = type === "premium" ? "Subscribe" : `Buy ${getSkuTitle(selectedProduct.sku)}`;
    return `${action} for ${formatBilledPrice(selectedProduct)}`;
  }

  return (
    <ScreenContainer
      footer={
        <>
          <ConnectionNotice subject="Buying" />
          {flow.notice && <Notice {...flow.notice} />}
          <Button
            label={getButtonLabel()}
            isLoading={flow.isPending}
            disabled={flow.isDisabled || !selectedProduct}
            onPress={() => selectedProduct && flow.buyProduct(selectedProduct.sku)}
          />
        </>
      }
    >
      <View style={styles.group}>
        <Text variant="title" role="heading">
          {heading.title}
        </Text>
        <Text color="textMuted">{heading.message}</Text>
      </View>
      {!selectedProduct && isFetching && <LoadingState message="Loading prices" />}
      {!selectedProduct && !isFetching && (
        <Notice
          tone="danger"
          message="The store's prices couldn't be loaded."
          action={{ label: "Try again", onPress: refetch }}
        />
      )}
      <View role="radiogroup" style={styles.group}>
        {products.map((product) => (
          <ProductOption
            key={product.sku}
            product={product}
            products={products}
            isSelected={product === selectedProduct}
            onPress={() => setSelectedSku(product.sku)}
          />
        ))}
      </View>
      {type === "premium" && <PremiumBenefits />}
      <Text variant="caption" color="textMuted">
        {getOfferTerms(type, store, venue.name)}
      </Text>
      <OfferLinks flow={flow} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  benefit: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  fill: { flex: 1 },
});
