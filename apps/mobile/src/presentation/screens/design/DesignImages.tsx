import type { Design } from "@cloche/domain";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { DESIGN_IMAGE_FIELDS, type DesignImageChanges } from "@/application/designs";
import type { DesignImageField, ImageChange } from "@/application/uploads";
import { RADIUS, SPACING } from "@/config/theme";
import { Icon, Text, Touchable } from "@/presentation/components";
import { useColors, useDisclosure } from "@/presentation/hooks";
import { ImageActionSheet } from "@/presentation/screens/images/ImageActionSheet";
import { ImageUploadStatus } from "@/presentation/screens/images/ImageUploadStatus";
import { useImageUri } from "@/presentation/screens/images/useImageUri";
import { TILE_HEIGHT } from "./OptionStrip";

const IMAGE_TEXTS: Record<DesignImageField, { label: string; hint: string }> = {
  logoUrl: { label: "Logo", hint: "A transparent background stays transparent" },
  coverUrl: { label: "Cover", hint: "A wide photo of your room or a dish" },
  darkBgUrl: { label: "Dark background", hint: "Shows faintly behind the menu in dark mode" },
};

interface DesignImagesProps {
  design: Design;
  changes: DesignImageChanges;
  onChange: (field: DesignImageField, change: ImageChange) => void;
}

function ImageTile({
  field,
  design,
  changes,
  onChange,
}: DesignImagesProps & { field: DesignImageField }): ReactElement {
  const colors = useColors();
  const sheet = useDisclosure();
  const uri = useImageUri({ type: "design", id: design.id, field }, design[field], changes[field]);
  const { label, hint } = IMAGE_TEXTS[field];
  const isLogo = field === "logoUrl";
  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityHint={uri ? "Replace or remove" : "Add an image"}
        onPress={sheet.open}
        style={styles.option}
      >
        {uri ? (
          <Image
            source={uri}
            cachePolicy="memory-disk"
            contentFit={isLogo ? "contain" : "cover"}
            style={[styles.tile, { backgroundColor: colors.card }]}
          />
        ) : (
          <View style={[styles.tile, styles.empty, { borderColor: colors.textMuted }]}>
            <Icon name="add" size={24} color="primary" />
          </View>
        )}
        <Text variant="small" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      </Touchable>
      <ImageActionSheet
        title={label}
        hint={hint}
        format={isLogo ? "png" : "jpeg"}
        hasImage={uri !== null}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onChange={(change) => onChange(field, change)}
      />
    </>
  );
}

export function DesignImages(props: DesignImagesProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.tiles}>
        {DESIGN_IMAGE_FIELDS.map((field) => (
          <ImageTile key={field} field={field} {...props} />
        ))}
      </View>
      {DESIGN_IMAGE_FIELDS.map((field) => (
        <ImageUploadStatus
          key={field}
          target={{ type: "design", id: props.design.id, field }}
          label={IMAGE_TEXTS[field].label}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  tiles: { flexDirection: "row", gap: SPACING.md },
  option: { flex: 1, gap: 2 },
  tile: { height: TILE_HEIGHT, marginVertical: SPACING.xs, borderRadius: RADIUS.control },
  empty: { alignItems: "center", justifyContent: "center", borderWidth: 1, borderStyle: "dashed" },
});
