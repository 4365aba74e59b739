import {
  displayNameSchema,
  newPasswordSchema,
  VERIFICATION,
  verificationCodeSchema,
} from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { requestVerification, signInWithProof } from "@/application/account";
import { selectSessionStatus, selectUser } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { Button, FormContainer, Notice, TextField, useToast } from "@/presentation/components";
import { useDispatchWithToast } from "@/presentation/hooks";
import type { RootScreenProps } from "@/presentation/navigation/routes";
import { TEXTS_BY_PURPOSE } from "./auth.text";
import { Introduction } from "./Introduction";
import { NewPasswordField } from "./NewPasswordField";

function SignedInNotice(): ReactElement | null {
  const isSignedIn = useAppSelector(selectSessionStatus) === "signedIn";
  const user = useAppSelector(selectUser);
  if (!isSignedIn || !user) return null;
  const message = `You are signed in as ${user.email}. If this link was sent to another address, continuing switches to that account.`;
  return <Notice tone="warning" message={message} />;
}

/** Completes a sign-in, sign-up or reset, with the token of a mailed link or a typed code. */
export function VerifyEmailScreen({ route }: RootScreenProps<"Verification">): ReactElement {
  const { params } = route;
  const dispatch = useAppDispatch();
  const dispatchWithToast = useDispatchWithToast();
  const showToast = useToast();
  const { title, linkMessage, submitLabel } = TEXTS_BY_PURPOSE[params.purpose];
  const hasLink = "token" in params;
  const needsName = params.purpose === "sign_up";
  const needsPassword = params.purpose !== "sign_in";
  const formSchema = z.object({
    code: hasLink ? z.string() : verificationCodeSchema,
    displayName: needsName ? displayNameSchema : z.string(),
    password: needsPassword ? newPasswordSchema : z.string(),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "", displayName: "", password: "" },
  });

  async function submitProof({
    code,
    displayName,
    password,
  }: z.infer<typeof formSchema>): Promise<void> {
    const proof = hasLink
      ? { token: params.token }
      : { email: params.email, requestId: params.requestId, code };
    const accountFields = { ...(needsName && { displayName }), ...(needsPassword && { password }) };
    await dispatch(signInWithProof({ ...proof, ...accountFields }));
    if (params.purpose === "reset_password") showToast("Your new password is set");
  }

  return (
    <FormContainer submitLabel={submitLabel} onSubmit={handleSubmit(submitProof)}>
      {hasLink ? (
        <>
          <Introduction title={title} message={linkMessage} />
          <SignedInNotice />
        </>
      ) : (
        <>
          <Introduction
            title="Check your e-mail"
            message={`Type the code we sent to ${params.email}, or open that e-mail's link on this phone.`}
          />
          <TextField
            control={control}
            name="code"
            label="Code"
            hint={`${VERIFICATION.codeLength} digits, valid for ${VERIFICATION.lifetimeMinutes} minutes`}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
        </>
      )}
      {needsName && (
        <TextField
          control={control}
          name="displayName"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
        />
      )}
      {needsPassword && (
        <NewPasswordField
          control={control}
          name="password"
          label={needsName ? "Password" : "New password"}
        />
      )}
      {!hasLink && (
        <Button
          variant="plain"
          label="Send a new code"
          onPress={() =>
            dispatchWithToast(requestVerification(params), "Sent. Check your spam folder too.")
          }
        />
      )}
    </FormContainer>
  );
}
