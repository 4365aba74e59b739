import { credentialsSchema, type AuthPurpose } from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { selectIsSessionExpired, selectUser, signInWithPassword } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import {
  Button,
  EmailField,
  Logo,
  Notice,
  PasswordField,
  ScreenContainer,
  ScreenHeader,
  Text,
} from "@/presentation/components";
import { useAsyncAction } from "@/presentation/hooks";
import type { AuthStackParams, FeatureScreenProps } from "@/presentation/navigation/routes";

export function SignInScreen({
  navigation,
}: FeatureScreenProps<AuthStackParams, "SignIn">): ReactElement {
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const previousUser = useAppSelector(selectUser);
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: previousUser?.email ?? "", password: "" },
  });
  const signIn = useAsyncAction(
    handleSubmit((credentials) => dispatch(signInWithPassword(credentials))),
  );

  function openVerificationRequest(purpose: AuthPurpose): void {
    navigation.navigate("VerificationRequest", { purpose, email: getValues("email") });
  }

  return (
    <ScreenContainer>
      <ScreenHeader
        title=""
        actions={[
          { label: "Create an account", onPress: () => openVerificationRequest("sign_up") },
        ]}
      />
      <View style={styles.introduction}>
        <Logo size={64} />
        <Text variant="display" role="heading" style={styles.title}>
          Welcome to Cloche
        </Text>
        <Text color="textMuted">Your menu on every table, with dishes in 3D.</Text>
      </View>
      {isSessionExpired && (
        <Notice
          tone="accent"
          message="Sign in again to continue. Changes that weren't sent are kept."
        />
      )}
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void signIn.run()}
      />
      {signIn.errorMessage !== null && <Notice tone="danger" message={signIn.errorMessage} />}
      <Button label="Sign in" isLoading={signIn.isPending} onPress={signIn.run} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label="E-mail me a sign-in link"
        onPress={() => openVerificationRequest("sign_in")}
      />
      <Button
        variant="plain"
        size="compact"
        label="Forgot your password?"
        onPress={() => openVerificationRequest("reset_password")}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, marginBottom: SPACING.md },
  title: { marginTop: SPACING.lg },
});
