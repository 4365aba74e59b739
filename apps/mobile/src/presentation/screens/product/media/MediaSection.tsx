import { LIMITS } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "@/application/store/hooks";
import { selectIsOnline } from "@/application/sync";
import { SPACING } from "@/config/theme";
import type { PhotoSource } from "@/domain/device/photo-service.interface";
import { ActionSheet, Button, FieldMessage, SectionHeader } from "@/presentation/components";
import { useAsyncAction, useDisclosure } from "@/presentation/hooks";
import { ModelSlotStatus } from "@/presentation/screens/capture/ModelSlotStatus";
import { UploadStatus } from "@/presentation/screens/images/UploadStatus";
import { usePhotoPicker } from "@/presentation/screens/images/usePhotoPicker";
import { EmptyMediaTile, MediaTile } from "./MediaTile";
import type { EditorSlot, ProductMedia } from "./useProductMedia";

interface MediaSectionProps {
  media: ProductMedia;
  isProductSaved: boolean;
  onCapture: () => Promise<void>;
}

function SlotStatus({ slot, index }: { slot: EditorSlot; index: number }): ReactElement | null {
  if (slot.kind === "upload") {
    return <UploadStatus upload={slot.upload} label={`Photo ${index + 1}`} />;
  }
  if (slot.kind === "model" || slot.kind === "capture") return <ModelSlotStatus slot={slot} />;
  return null;
}

export function MediaSection({
  media,
  isProductSaved,
  onCapture,
}: MediaSectionProps): ReactElement {
  const pickPhoto = usePhotoPicker();
  const sheet = useDisclosure();
  const isOnline = useAppSelector(selectIsOnline);
  const addition = useAsyncAction((addMedia: () => Promise<void>) => addMedia());
  const emptySlotCount = Math.max(0, LIMITS.mediaPerProduct - media.slots.length);
  const captureHint = isProductSaved
    ? "Three photos become a model that guests can turn"
    : "Saves this item first, then takes three photos";

  async function addPhoto(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto(source);
    if (photo) await media.addPhoto(photo);
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title="Photos and 3D"
        trailing={
          <Button
            variant="plain"
            size="compact"
            icon="add"
            label="Add media"
            isLoading={addition.isPending}
            disabled={emptySlotCount === 0}
            onPress={sheet.open}
            style={styles.add}
          />
        }
      />
      <View style={styles.tiles}>
        {media.slots.map((slot, index) => (
          <MediaTile key={slot.id} slot={slot} index={index} media={media} />
        ))}
        {Array.from({ length: emptySlotCount }, (_, index) => (
          <EmptyMediaTile key={index} onPress={sheet.open} />
        ))}
      </View>
      {media.slots.map((slot, index) => (
        <SlotStatus key={slot.id} slot={slot} index={index} />
      ))}
      <FieldMessage
        error={addition.errorMessage ?? undefined}
        hint={isProductSaved ? "Changes to photos and models are saved straight away." : undefined}
      />
      <ActionSheet
        title="Add to this item"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        actions={[
          {
            label: "Choose photo",
            icon: "images-outline",
            onPress: () => addition.run(() => addPhoto("library")),
          },
          {
            label: "Take photo",
            icon: "camera-outline",
            onPress: () => addition.run(() => addPhoto("camera")),
          },
          {
            label: "Capture 3D",
            icon: "cube-outline",
            subtitle: isOnline ? captureHint : "Capturing needs a connection.",
            disabled: !isOnline,
            onPress: () => addition.run(onCapture),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  add: { paddingHorizontal: 0 },
  tiles: { flexDirection: "row", gap: SPACING.sm },
});
