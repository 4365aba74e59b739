import { userPatchSchema, type UserPatch } from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { updateUser } from "@/application/account";
import { selectUser } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { ConnectionNotice, FormContainer, TextField } from "@/presentation/components";
import { useUnsavedChangesGuard } from "@/presentation/hooks";

export function DisplayNameScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(userPatchSchema),
    defaultValues: { displayName: user?.displayName ?? "" },
  });
  const { closeScreen } = useUnsavedChangesGuard(formState.isDirty);

  async function saveValues(values: UserPatch): Promise<void> {
    await dispatch(updateUser(values));
    closeScreen();
  }

  return (
    <FormContainer onSubmit={handleSubmit(saveValues)}>
      <ConnectionNotice subject="Changing your name" />
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Your team sees it"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormContainer>
  );
}
