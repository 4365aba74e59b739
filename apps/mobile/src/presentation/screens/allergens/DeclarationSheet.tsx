import { getLocalizedText, type Allergen, type Product } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { useCurrentVenue } from "@/application/session";
import { BottomSheet, Button, Notice, Text, SheetDiscardGuard } from "@/presentation/components";
import { useAsyncAction } from "@/presentation/hooks";
import { AllergenChecklist } from "./AllergenChecklist";

interface DeclarationSheetProps {
  product: Product;
  onDeclare: (allergens: Allergen[]) => Promise<void>;
  onClose: () => void;
}

/** Holds the ticks until Save, so that guests never see a half-finished declaration. */
export function DeclarationSheet({
  product,
  onDeclare,
  onClose,
}: DeclarationSheetProps): ReactElement {
  const { defaultLang } = useCurrentVenue();
  const [allergens, setAllergens] = useState(product.allergens);
  const declaration = useAsyncAction(onDeclare);
  const description = getLocalizedText(product.descriptions, defaultLang);
  return (
    <BottomSheet
      isOpen
      title={getLocalizedText(product.names, defaultLang)}
      onClose={onClose}
      footer={
        <>
          {declaration.errorMessage !== null && (
            <Notice tone="danger" message={declaration.errorMessage} />
          )}
          <Button
            label="Save"
            disabled={allergens === null}
            isLoading={declaration.isPending}
            onPress={() => allergens && declaration.run(allergens)}
          />
        </>
      }
    >
      {description !== "" && <Text>{description}</Text>}
      {allergens !== product.allergens && <SheetDiscardGuard />}
      <AllergenChecklist value={allergens} onChange={setAllergens} />
    </BottomSheet>
  );
}
