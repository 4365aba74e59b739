import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/application/services/useServices";
import { RADIUS, SPACING } from "@/config/theme";
import type { FileStorage } from "@/domain/device/file-storage.interface";
import {
  ActionSheet,
  Badge,
  confirmAction,
  Icon,
  Text,
  Touchable,
  type SheetAction,
} from "@/presentation/components";
import { useColors, useDisclosure, useErrorToast } from "@/presentation/hooks";
import type { EditorSlot, ProductMedia } from "./useProductMedia";

interface MediaTileProps {
  slot: EditorSlot;
  index: number;
  media: ProductMedia;
}

function getImageUri(slot: EditorSlot, fileStorage: FileStorage): string | null {
  if (slot.kind === "draft") return slot.photo.uri;
  if (slot.kind === "upload") return fileStorage.getUri(slot.upload.fileName);
  return slot.kind === "capture" ? null : slot.media.thumbUrl;
}

export function MediaTile({ slot, index, media }: MediaTileProps): ReactElement {
  const colors = useColors();
  const sheet = useDisclosure();
  const showError = useErrorToast();
  const uri = getImageUri(slot, useServices().fileStorage);
  const isModel = slot.kind === "model" || slot.kind === "capture";
  const title = `${isModel ? "3D model" : "Photo"} in slot ${index + 1}`;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: isModel ? "Delete this 3D model?" : "Delete this photo?",
      message: isModel ? "Making it again needs a new capture." : undefined,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await media.removeSlot(slot).catch(showError);
  }

  function createMoveAction(targetIndex: number): Pick<SheetAction, "disabled" | "onPress"> {
    return {
      disabled: !media.movableIds.includes(slot.id) || media.movableIds[targetIndex] === undefined,
      onPress: () => media.moveSlot(slot.id, targetIndex).catch(showError),
    };
  }

  return (
    <>
      <Touchable
        aria-label={title}
        accessibilityHint="Move or delete"
        onPress={sheet.open}
        style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        {uri ? (
          <Image source={uri} cachePolicy="memory-disk" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="cube-outline" size={32} color="textMuted" />
        )}
        <View style={[styles.menuIcon, { backgroundColor: colors.background }]}>
          <Icon name="ellipsis-horizontal" size={16} />
        </View>
        {isModel && (
          <View style={styles.badge}>
            <Badge label="3D" tone="accent" icon="cube-outline" />
          </View>
        )}
      </Touchable>
      <ActionSheet
        title={title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        actions={[
          { label: "Move earlier", icon: "arrow-back-outline", ...createMoveAction(index - 1) },
          { label: "Move later", icon: "arrow-forward-outline", ...createMoveAction(index + 1) },
          { label: "Delete", icon: "trash-outline", isDestructive: true, onPress: confirmDeletion },
        ]}
      />
    </>
  );
}

export function EmptyMediaTile({ onPress }: { onPress: () => void }): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label="Add a photo or 3D model"
      onPress={onPress}
      style={[styles.tile, styles.empty, { borderColor: colors.textMuted }]}
    >
      <Icon name="add" size={24} color="primary" />
      <Text variant="caption" color="textMuted" align="center">
        Photo or 3D
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  empty: { borderStyle: "dashed" },
  menuIcon: {
    position: "absolute",
    top: SPACING.xs,
    end: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  badge: { position: "absolute", bottom: SPACING.xs, start: SPACING.xs },
});
