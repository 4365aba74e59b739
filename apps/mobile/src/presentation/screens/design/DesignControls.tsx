import { GUEST_FONTS, GUEST_STYLES } from "@cloche/guest-menu";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { DesignImageChanges } from "@/application/designs";
import type { DesignImageField, ImageChange } from "@/application/uploads";
import { SPACING } from "@/config/theme";
import { TabBar, Text } from "@/presentation/components";
import { DesignImages } from "./DesignImages";
import { FontPicker } from "./FontPicker";
import { LAYOUT_OPTIONS, LayoutPicker } from "./LayoutPicker";
import { PalettePicker } from "./PalettePicker";
import type { PickerProps } from "./picker.types";
import { StylePicker } from "./StylePicker";

const TABS = [
  { value: "style", label: "Style" },
  { value: "palette", label: "Colours" },
  { value: "font", label: "Font" },
  { value: "layout", label: "Layout" },
  { value: "images", label: "Images" },
] as const;

type TabName = (typeof TABS)[number]["value"];

interface DesignControlsProps extends PickerProps {
  imageChanges: DesignImageChanges;
  onChangeImage: (field: DesignImageField, change: ImageChange) => void;
}

export function DesignControls({
  imageChanges,
  onChangeImage,
  ...pickerProps
}: DesignControlsProps): ReactElement {
  const [tab, setTab] = useState<TabName>("style");
  const { design } = pickerProps;
  const captions: Record<TabName, string> = {
    style: GUEST_STYLES[design.style].description,
    palette: "Text stays readable with any colour",
    font: `${GUEST_FONTS[design.font].name}, for names and headings`,
    layout: LAYOUT_OPTIONS[design.layout].description,
    images: "Each image is optional",
  };
  return (
    <View style={styles.controls}>
      <TabBar tabs={TABS} value={tab} onChange={setTab} />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {tab === "style" && <StylePicker {...pickerProps} />}
        {tab === "palette" && <PalettePicker {...pickerProps} />}
        {tab === "font" && <FontPicker {...pickerProps} />}
        {tab === "layout" && <LayoutPicker {...pickerProps} />}
        {tab === "images" && (
          <DesignImages design={design} changes={imageChanges} onChange={onChangeImage} />
        )}
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {captions[tab]}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { maxHeight: "55%" },
  content: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  caption: { paddingHorizontal: SPACING.screen },
});
