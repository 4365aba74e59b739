import { passwordChangeSchema, type PasswordChange } from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { changePassword } from "@/application/account";
import { selectUser } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { isRequestFailure } from "@/domain/api/request.error";
import {
  ConnectionNotice,
  FormContainer,
  PasswordField,
  Text,
  useToast,
} from "@/presentation/components";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { NewPasswordField } from "@/presentation/screens/auth/NewPasswordField";
import { useVerificationRequest } from "@/presentation/screens/auth/useVerificationRequest";

export function PasswordScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const email = useAppSelector(selectUser)?.email ?? "";
  const requestCode = useVerificationRequest("reset_password");
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });

  async function savePassword(values: PasswordChange): Promise<void> {
    try {
      await dispatch(changePassword(values));
    } catch (error) {
      if (!isRequestFailure(error) || error.code !== "invalid_credentials") throw error;
      setError("currentPassword", { message: "This isn't your current password" });
      return;
    }
    navigation.goBack();
    showToast("Your new password is set");
  }

  return (
    <FormContainer
      onSubmit={handleSubmit(savePassword)}
      secondarySubmit={{ label: "Set it by e-mail instead", onSubmit: () => requestCode(email) }}
    >
      <ConnectionNotice subject="Changing your password" />
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        hint="Forgot it, or never had one? Set it by e-mail."
        autoComplete="current-password"
        autoFocus
      />
      <NewPasswordField control={control} name="newPassword" label="New password" />
      <Text color="textMuted">Your other phones will be signed out.</Text>
    </FormContainer>
  );
}
