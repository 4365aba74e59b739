import { getLocalizedText } from "@cloche/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { selectModelStatus, useProductThumbnail } from "@/application/media";
import { selectIsAvailabilityUnsent } from "@/application/outbox";
import { selectProductById } from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { selectFailedUploads } from "@/application/uploads";
import { SPACING } from "@/config/theme";
import {
  Badge,
  CheckboxIcon,
  IconButton,
  Text,
  Thumbnail,
  Touchable,
} from "@/presentation/components";
import { useColors } from "@/presentation/hooks";
import { createMoveActions } from "@/presentation/screens/menus/move.actions";
import { listProductBadges } from "./product-badges";
import { ProductPrice } from "./ProductPrice";
import type { TreeRowProps } from "./tree-row.types";

export const ProductRow = memo(function ProductRow({
  id,
  now,
  checkedState,
  isDragged,
  onDragStart,
  onPress,
  onMove,
  onOpenActions,
}: TreeRowProps): ReactElement | null {
  const colors = useColors();
  const { defaultLang, timeZone } = useCurrentVenue();
  const product = useAppSelector((state) => selectProductById(state, id));
  const isUnsent = useAppSelector((state) => selectIsAvailabilityUnsent(state, id));
  const modelStatus = useAppSelector((state) => selectModelStatus(state, id));
  const hasFailedUpload = useAppSelector((state) =>
    selectFailedUploads(state).some(({ target }) => target.id === id),
  );
  const thumbnailUri = useProductThumbnail(id);
  if (!product) return null;

  const name = getLocalizedText(product.names, defaultLang);
  const isSelecting = checkedState !== undefined;
  const isHighlighted = isDragged || checkedState === true;
  return (
    <View
      style={[
        styles.row,
        isSelecting && styles.selectableRow,
        {
          borderBottomColor: colors.border,
          backgroundColor: isHighlighted ? colors.primarySoft : colors.background,
        },
      ]}
    >
      <Touchable
        role={isSelecting ? "checkbox" : "button"}
        aria-checked={checkedState}
        onPress={() => onPress(id)}
        onLongPress={onDragStart}
        style={styles.content}
        {...(onDragStart && createMoveActions((offset) => onMove(id, offset)))}
      >
        {isSelecting && <CheckboxIcon value={checkedState} />}
        <Thumbnail uri={thumbnailUri} />
        <View style={styles.details}>
          <View style={styles.texts}>
            <Text numberOfLines={2}>{name}</Text>
            <View style={styles.badges}>
              {listProductBadges(product, { now, timeZone, modelStatus }).map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
              {isUnsent && <Badge label="Not sent" tone="warning" icon="cloud-offline-outline" />}
              {hasFailedUpload && (
                <Badge label="Photo not uploaded" tone="danger" icon="image-outline" />
              )}
            </View>
          </View>
          <ProductPrice product={product} />
        </View>
      </Touchable>
      {!isSelecting && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Actions for ${name}`}
          size={20}
          color="textMuted"
          onPress={() => onOpenActions(id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingEnd: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  selectableRow: { paddingEnd: SPACING.screen },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingStart: SPACING.screen,
    paddingVertical: 10,
  },
  // With large text, the price wraps under the name.
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
