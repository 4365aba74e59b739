import { getLocalizedText, LANGUAGE_NAMES } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { selectMenuById } from "@/application/menus";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { FormContainer, Notice, ScreenHeader, TabBar, useToast } from "@/presentation/components";
import { useUnsavedChangesGuard } from "@/presentation/hooks";
import type { MenuStackParams } from "@/presentation/navigation/routes";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { useOpenCapture } from "@/presentation/screens/capture/useOpenCapture";
import { useCapacityGuard } from "@/presentation/screens/menus/useCapacityGuard";
import { ExclusionNotice } from "./ExclusionNotice";
import { AvailabilityFields } from "./fields/AvailabilityFields";
import { DetailFields } from "./fields/DetailFields";
import { MainFields } from "./fields/MainFields";
import { TranslationFields } from "./fields/TranslationFields";
import { MediaSection } from "./media/MediaSection";
import { useProductMedia } from "./media/useProductMedia";
import { hasTextError } from "./product-form.schema";
import type { ProductFormValues } from "./product-form.values";
import { useProductForm } from "./useProductForm";

interface ProductFormProps {
  params: MenuStackParams["ProductForm"];
  onAddAnother: (categoryId: string) => void;
}

export function ProductForm({ params, onAddAnother }: ProductFormProps): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const requireCapacity = useCapacityGuard();
  const openCapture = useOpenCapture();
  const { defaultLang } = useCurrentVenue();
  const menu = useAppSelector((state) => selectMenuById(state, params.menuId));
  const { form, product, hasChanges, saveValues, createDraftProduct } = useProductForm(params);
  const media = useProductMedia(product?.id);
  const { closeScreen } = useUnsavedChangesGuard(hasChanges || media.hasDrafts);
  const [language, setLanguage] = useState(defaultLang);
  const languages = [...new Set([defaultLang, ...(menu?.languages ?? [])])];
  const isCreating = params.productId === undefined;

  /** Calls `onValid` with the values, or else opens the language tab that has the first error. */
  function validateForm(onValid: (values: ProductFormValues) => unknown): Promise<unknown> {
    return form.handleSubmit(onValid, (errors) => {
      setLanguage(languages.find((candidate) => hasTextError(errors, candidate)) ?? defaultLang);
    })();
  }

  function saveForm(onSaved: (productId: string) => unknown): Promise<unknown> {
    return validateForm(async (values) => {
      if (!product && !requireCapacity("products", params.menuId)) return;
      const productId = await saveValues(values);
      await media.enqueueDrafts(productId);
      onSaved(productId);
    });
  }

  function startNextProduct(): void {
    const { names, categoryId } = form.getValues();
    showToast(`Added “${getLocalizedText(names, defaultLang).trim()}”`);
    if (requireCapacity("products", params.menuId)) onAddAnother(categoryId);
  }

  function openPreview(values: ProductFormValues): void {
    const draftProduct = createDraftProduct(values);
    const draftPhotos = media.slots.flatMap((slot) => (slot.kind === "draft" ? [slot.photo] : []));
    navigation.navigate("DesignStack", {
      screen: "Preview",
      params: { menuId: params.menuId, draftProduct, draftPhotos },
    });
  }

  async function startCapture(): Promise<void> {
    if (product) openCapture(product.id);
    else await saveForm(openCapture);
  }

  return (
    <FormProvider {...form}>
      <ScreenHeader
        title={product ? "Edit item" : "New item"}
        actions={[{ label: "Preview", onPress: () => validateForm(openPreview) }]}
      />
      <FormContainer
        onSubmit={() => saveForm(() => closeScreen())}
        secondarySubmit={
          isCreating
            ? { label: "Save and add another", onSubmit: () => saveForm(startNextProduct) }
            : undefined
        }
      >
        {product && <ExclusionNotice product={product} />}
        {!product && !isCreating && (
          <Notice
            tone="warning"
            message="Someone has deleted this item. Saving adds it again, without its photos."
          />
        )}
        {languages.length > 1 && (
          <TabBar
            tabs={languages.map((value) => ({
              value,
              label: LANGUAGE_NAMES[value].english,
              hasError: hasTextError(form.formState.errors, value),
            }))}
            value={language}
            onChange={setLanguage}
          />
        )}
        {language === defaultLang ? (
          <>
            <MainFields menuId={params.menuId} isFlagged={product?.flagged ?? false} />
            <MediaSection
              media={media}
              isProductSaved={product !== undefined}
              onCapture={startCapture}
            />
            <AvailabilityFields />
            <DetailFields />
          </>
        ) : (
          <TranslationFields
            language={language}
            outdatedTranslations={product?.outdatedTranslations}
          />
        )}
      </FormContainer>
    </FormProvider>
  );
}
