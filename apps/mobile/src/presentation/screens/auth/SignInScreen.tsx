import { credentialsSchema } from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { selectIsSessionExpired, selectUser, signInWithPassword } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import {
  Button,
  Logo,
  Notice,
  PasswordField,
  ScreenContainer,
  Text,
  TextField,
} from "@/presentation/components";
import { useAsyncAction } from "@/presentation/hooks";

export function SignInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const previousUser = useAppSelector(selectUser);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: previousUser?.email ?? "", password: "" },
  });
  const signIn = useAsyncAction(
    handleSubmit((credentials) => dispatch(signInWithPassword(credentials))),
  );

  return (
    <ScreenContainer>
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
      <TextField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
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
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, marginBottom: SPACING.md },
  title: { marginTop: SPACING.lg },
});
