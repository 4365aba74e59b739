import { menuPatchSchema, type Menu } from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { View } from "react-native";
import type { z } from "zod";
import { saveMenu, selectMenuById } from "@/application/menus";
import { useServices } from "@/application/services/useServices";
import { useCurrentVenue } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import {
  DeletedRecordScreen,
  FormContainer,
  ScreenHeader,
  SwitchField,
  TextField,
} from "@/presentation/components";
import { pickChangedFields } from "@/presentation/forms/changed-fields";
import { useUnsavedChangesGuard } from "@/presentation/hooks";
import type { FeatureScreenProps, MenuStackParams } from "@/presentation/navigation/routes";
import { ScheduleRow } from "@/presentation/screens/schedules/ScheduleRow";
import { AgeGateNotice } from "./AgeGateNotice";
import { LanguagesRow } from "./LanguagesRow";

const menuFormSchema = menuPatchSchema
  .pick({ name: true, languages: true, schedule: true, ageGate: true, unlisted: true })
  .required();

type MenuFormValues = z.infer<typeof menuFormSchema>;

function MenuForm({ menu }: { menu?: Menu }): ReactElement {
  const dispatch = useAppDispatch();
  const { createId } = useServices();
  const { defaultLang } = useCurrentVenue();
  const [menuId] = useState(() => menu?.id ?? createId());
  const [initialValues] = useState<MenuFormValues>(() =>
    menu
      ? menuFormSchema.parse(menu)
      : { name: "", languages: [defaultLang], schedule: null, ageGate: false, unlisted: false },
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(menuFormSchema),
    defaultValues: initialValues,
  });
  const hasAgeGate = useWatch({ control, name: "ageGate" });
  const { closeScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function saveValues(values: MenuFormValues): Promise<void> {
    if (menu) {
      const patch = pickChangedFields(initialValues, values);
      if (patch) await dispatch(saveMenu(menuId, patch));
      closeScreen();
    } else {
      await dispatch(saveMenu(menuId, values));
      closeScreen(StackActions.replace("MenuEditor", { menuId }));
    }
  }

  return (
    <FormContainer onSubmit={handleSubmit(saveValues)}>
      <ScreenHeader title={menu ? "Menu settings" : "New menu"} />
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Dinner, Drinks, Room service"
        autoFocus={!menu}
        returnKeyType="done"
      />
      <View>
        <Controller
          control={control}
          name="languages"
          render={({ field }) => <LanguagesRow value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="schedule"
          render={({ field }) => <ScheduleRow value={field.value} onChange={field.onChange} />}
        />
        <SwitchField
          control={control}
          name="unlisted"
          title="Unlisted"
          subtitle="Opens only from its own tables' codes"
        />
        <SwitchField
          control={control}
          name="ageGate"
          title="Age check"
          subtitle="Guests confirm their age to see alcohol"
        />
      </View>
      {hasAgeGate && <AgeGateNotice menuId={menuId} />}
    </FormContainer>
  );
}

export function MenuFormScreen({
  route,
}: FeatureScreenProps<MenuStackParams, "MenuForm">): ReactElement {
  const { menuId } = route.params;
  const menu = useAppSelector((state) => (menuId ? selectMenuById(state, menuId) : undefined));
  return menuId && !menu ? <DeletedRecordScreen noun="menu" /> : <MenuForm menu={menu} />;
}
