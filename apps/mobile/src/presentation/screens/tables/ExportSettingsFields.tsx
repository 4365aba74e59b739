import { SHEET_LAYOUTS, type SheetLayoutName } from "@cloche/guest-menu/table-cards";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ExportFormat, ExportSettings } from "@/application/tables";
import { Chip, ChipGroup, SelectRow } from "@/presentation/components";

function describeLayout(layoutName: SheetLayoutName): string {
  const { widthMm, heightMm, columnCount, rowCount } = SHEET_LAYOUTS[layoutName];
  return `${widthMm} × ${heightMm} mm, ${columnCount * rowCount} on a page`;
}

const FORMATS: ExportFormat[] = ["pdf", "png", "jpg"];

const LAYOUT_OPTIONS = [
  { value: "cards", label: "Table cards", subtitle: describeLayout("cards") },
  { value: "stickers", label: "Sticker sheet", subtitle: describeLayout("stickers") },
] as const;

const PAPER_OPTIONS = [
  { value: "a4", label: "A4" },
  { value: "letter", label: "Letter" },
] as const;

interface ExportSettingsFieldsProps {
  value: ExportSettings;
  onChange: (value: ExportSettings) => void;
}

export function FormatChips({ value, onChange }: ExportSettingsFieldsProps): ReactElement {
  return (
    <ChipGroup>
      {FORMATS.map((format) => (
        <Chip
          key={format}
          role="radio"
          label={format.toUpperCase()}
          isSelected={format === value.format}
          onPress={() => onChange({ ...value, format })}
        />
      ))}
    </ChipGroup>
  );
}

export function PdfSettingsRows({ value, onChange }: ExportSettingsFieldsProps): ReactElement {
  return (
    <View>
      <SelectRow
        title="Layout"
        options={LAYOUT_OPTIONS}
        value={value.layoutName}
        onChange={(layoutName) => onChange({ ...value, layoutName })}
      />
      <SelectRow
        title="Paper"
        options={PAPER_OPTIONS}
        value={value.paperName}
        onChange={(paperName) => onChange({ ...value, paperName })}
      />
    </View>
  );
}
