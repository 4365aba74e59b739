import { getLocalizedText, type Campaign } from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { View } from "react-native";
import { deleteCampaign, saveCampaignChanges, selectCampaignById } from "@/application/campaigns";
import { selectCategories } from "@/application/categories";
import { useServices } from "@/application/services/useServices";
import { useCurrentVenue } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import type { ImageChange } from "@/application/uploads";
import {
  Button,
  confirmAction,
  DeletedRecordScreen,
  FormContainer,
  ScreenHeader,
  SelectField,
  TextField,
} from "@/presentation/components";
import { pickChangedFields } from "@/presentation/forms/changed-fields";
import { useDispatchWithToast, useUnsavedChangesGuard } from "@/presentation/hooks";
import type { DesignStackParams, FeatureScreenProps } from "@/presentation/navigation/routes";
import { ImageUploadStatus } from "@/presentation/screens/images/ImageUploadStatus";
import { useImageUri } from "@/presentation/screens/images/useImageUri";
import {
  createCampaignFormSchema,
  DEFAULT_DAY_COUNT,
  getEndOfDay,
  type CampaignFormValues,
} from "./campaign-form";
import { CampaignEndFields } from "./CampaignEndFields";
import { CampaignImageRow } from "./CampaignImageRow";

interface CampaignFormProps {
  menuId: string;
  campaign?: Campaign;
}

function CampaignForm({ menuId, campaign }: CampaignFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const { createId } = useServices();
  const { defaultLang, timeZone } = useCurrentVenue();
  const categories = useAppSelector((state) => selectCategories(state, menuId));
  const [id] = useState(() => campaign?.id ?? createId());
  const [initialValues] = useState<CampaignFormValues>(() => ({
    title: campaign?.title ?? "",
    endsAt: campaign?.endsAt ?? getEndOfDay(DEFAULT_DAY_COUNT, timeZone),
    categoryId: categories.find((category) => category.id === campaign?.categoryId)?.id ?? null,
  }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCampaignFormSchema(campaign && initialValues.endsAt)),
    defaultValues: initialValues,
  });
  const [imageChange, setImageChange] = useState<ImageChange>();
  const imageTarget = { type: "campaign", id } as const;
  const imageUri = useImageUri(imageTarget, campaign?.imageUrl ?? null, imageChange);
  const { closeScreen } = useUnsavedChangesGuard(formState.isDirty || imageChange !== undefined);
  const categoryOptions = [
    { value: null, label: "The whole menu" },
    ...categories.map((category) => ({
      value: category.id,
      label: getLocalizedText(category.names, defaultLang),
    })),
  ];

  async function saveValues(values: CampaignFormValues): Promise<void> {
    const patch = campaign ? pickChangedFields(initialValues, values) : { ...values, menuId };
    await dispatch(saveCampaignChanges(id, patch ?? {}, imageChange));
    closeScreen();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Delete this campaign?",
      message: "Its banner, image and translations go with it.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    closeScreen();
    await dispatchWithToast(deleteCampaign(id), "Campaign deleted");
  }

  return (
    <FormContainer onSubmit={handleSubmit(saveValues)}>
      <ScreenHeader title={campaign ? "Edit campaign" : "New campaign"} />
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Happy hour, Truffle week"
        autoFocus={!campaign}
        returnKeyType="done"
      />
      <View>
        <SelectField
          control={control}
          name="categoryId"
          title="Leads to"
          options={categoryOptions}
        />
        <CampaignImageRow uri={imageUri} onChange={setImageChange} />
      </View>
      <ImageUploadStatus target={imageTarget} label="The image" />
      <Controller
        control={control}
        name="endsAt"
        render={({ field, fieldState }) => (
          <CampaignEndFields
            endsAt={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {campaign && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete campaign"
          onPress={confirmDeletion}
        />
      )}
    </FormContainer>
  );
}

export function CampaignFormScreen({
  route,
}: FeatureScreenProps<DesignStackParams, "CampaignForm">): ReactElement {
  const { menuId, campaignId } = route.params;
  const campaign = useAppSelector((state) =>
    campaignId ? selectCampaignById(state, campaignId) : undefined,
  );
  if (campaignId && !campaign) return <DeletedRecordScreen noun="campaign" />;
  return <CampaignForm menuId={menuId} campaign={campaign} />;
}
