import {
  createRequiredTextSchema,
  getLocalizedText,
  LIMITS,
  weeklyWindowSchema,
  type Category,
} from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import { saveCategory, selectCategoryById } from "@/application/categories";
import { useServices } from "@/application/services/useServices";
import { useCurrentVenue } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import {
  DeletedRecordScreen,
  FormContainer,
  ScreenHeader,
  TextField,
  useToast,
} from "@/presentation/components";
import { pickChangedFields } from "@/presentation/forms/changed-fields";
import { useUnsavedChangesGuard } from "@/presentation/hooks";
import type { FeatureScreenProps, MenuStackParams } from "@/presentation/navigation/routes";
import { ScheduleRow } from "@/presentation/screens/schedules/ScheduleRow";

const categoryFormSchema = z.object({
  name: createRequiredTextSchema(LIMITS.nameLength, "Enter a name"),
  schedule: weeklyWindowSchema.nullable(),
});

type CategoryFormValues = z.infer<typeof categoryFormSchema>;
type CategoryFormProps = MenuStackParams["CategoryForm"] & { category?: Category };

function CategoryForm({ menuId, category, continuesToProduct }: CategoryFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { createId } = useServices();
  const { defaultLang } = useCurrentVenue();
  const [categoryId] = useState(() => category?.id ?? createId());
  const [initialValues] = useState<CategoryFormValues>({
    name: category ? getLocalizedText(category.names, defaultLang) : "",
    schedule: category?.schedule ? weeklyWindowSchema.parse(category.schedule) : null,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(categoryFormSchema),
    defaultValues: initialValues,
  });
  const { closeScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function createCategory({ name, schedule }: CategoryFormValues): Promise<void> {
    await dispatch(saveCategory(categoryId, { menuId, names: { [defaultLang]: name }, schedule }));
    showToast("Category added");
    if (continuesToProduct)
      closeScreen(StackActions.replace("ProductForm", { menuId, categoryId }));
    else closeScreen();
  }

  async function updateCategory(values: CategoryFormValues): Promise<void> {
    const changes = pickChangedFields(initialValues, values);
    if (changes) {
      const names = changes.name === undefined ? undefined : { [defaultLang]: changes.name };
      await dispatch(saveCategory(categoryId, { names, schedule: changes.schedule }));
    }
    closeScreen();
  }

  return (
    <FormContainer onSubmit={handleSubmit(category ? updateCategory : createCategory)}>
      <ScreenHeader title={category ? "Edit category" : "New category"} />
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Starters, Pizza, Cocktails"
        hint={
          continuesToProduct ? "Your item needs a category. Name it, then add the item." : undefined
        }
        autoFocus={!category}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="schedule"
        render={({ field }) => <ScheduleRow value={field.value} onChange={field.onChange} />}
      />
    </FormContainer>
  );
}

export function CategoryFormScreen({
  route,
}: FeatureScreenProps<MenuStackParams, "CategoryForm">): ReactElement {
  const { categoryId } = route.params;
  const category = useAppSelector((state) =>
    categoryId ? selectCategoryById(state, categoryId) : undefined,
  );
  if (categoryId && !category) return <DeletedRecordScreen noun="category" />;
  return <CategoryForm {...route.params} category={category} />;
}
