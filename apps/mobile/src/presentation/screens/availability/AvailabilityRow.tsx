import { getLocalizedText, isSoldOut, type Product } from "@cloche/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { selectIsAvailabilityUnsent } from "@/application/outbox";
import { selectProductById } from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { RADIUS, SPACING } from "@/config/theme";
import { Icon, ListRow, Text } from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { formatSoldOutStatus } from "./sold-out.text";

interface AvailabilityRowProps {
  productId: string;
  now: Date;
  onChange: (product: Product, soldOut: boolean) => unknown;
}

function getUnsentMessage(soldOut: boolean): string {
  return soldOut
    ? "Not sent: guests still see this dish"
    : "Not sent: guests still see it sold out";
}

export const AvailabilityRow = memo(function AvailabilityRow({
  productId,
  now,
  onChange,
}: AvailabilityRowProps): ReactElement | null {
  const colors = useColors();
  const { defaultLang, timeZone } = useCurrentVenue();
  const product = useAppSelector((state) => selectProductById(state, productId));
  const isUnsent = useAppSelector((state) => selectIsAvailabilityUnsent(state, productId));
  if (!product) return null;

  const soldOut = isSoldOut(product, now);
  const hiddenNote = product.hidden || product.flagged ? "Not on the guest menu" : undefined;
  return (
    <ListRow
      role="switch"
      aria-label={`${getLocalizedText(product.names, defaultLang)} sold out`}
      aria-checked={soldOut}
      onPress={() => onChange(product, !soldOut)}
      style={styles.row}
      title={getLocalizedText(product.names, defaultLang)}
      color={soldOut ? "textMuted" : "text"}
      subtitle={
        soldOut && product.soldOutUntil ? formatSoldOutStatus(product, timeZone) : hiddenNote
      }
      error={isUnsent ? getUnsentMessage(soldOut) : undefined}
      trailing={
        <View
          style={[styles.toggle, { backgroundColor: soldOut ? colors.dangerSoft : colors.card }]}
        >
          <Icon
            name={soldOut ? "close-circle" : "checkmark-circle"}
            size={16}
            color={soldOut ? "danger" : "success"}
          />
          <Text variant="label" color={soldOut ? "danger" : "text"}>
            {soldOut ? "Sold out" : "In stock"}
          </Text>
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  // Fits a status line, so that a tap does not move the rows below.
  row: { minHeight: 62 },
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minWidth: 92,
    minHeight: 36,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
