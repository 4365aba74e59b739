import type { ReactElement } from "react";
import { BottomSheet, Button, ChevronRow, Icon } from "@/presentation/components";
import { useDisclosure } from "@/presentation/hooks";
import { formatAllergens } from "./allergen.text";
import { AllergenChecklist, type AllergenChecklistProps } from "./AllergenChecklist";

export function AllergenRow({ value, onChange }: AllergenChecklistProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <ChevronRow
        title="Allergens"
        // Unlike `value`, the subtitle is never truncated.
        subtitle={formatAllergens(value)}
        trailing={value === null && <Icon name="warning-outline" color="warning" />}
        onPress={sheet.open}
      />
      <BottomSheet
        title="Allergens"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={<Button label="Done" onPress={sheet.close} />}
      >
        <AllergenChecklist value={value} onChange={onChange} />
      </BottomSheet>
    </>
  );
}
