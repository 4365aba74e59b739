import { credentialsSchema, VERIFICATION } from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { isRequestFailure } from "@/domain/api/request.error";
import { EmailField, FormContainer, Text } from "@/presentation/components";
import type { AuthStackParams, FeatureScreenProps } from "@/presentation/navigation/routes";
import { LegalLinks } from "@/presentation/screens/settings/LegalLinks";
import { TEXTS_BY_PURPOSE } from "./auth.text";
import { Introduction } from "./Introduction";
import { useVerificationRequest } from "./useVerificationRequest";

const RATE_LIMIT_MESSAGE = `Too many e-mails were requested. Open the link in the latest one, or try again in ${VERIFICATION.lifetimeMinutes} minutes.`;

const emailFormSchema = credentialsSchema.pick({ email: true });

export function VerificationRequestScreen({
  route,
}: FeatureScreenProps<AuthStackParams, "VerificationRequest">): ReactElement {
  const { purpose } = route.params;
  const { title, requestMessage } = TEXTS_BY_PURPOSE[purpose];
  const requestCode = useVerificationRequest(purpose);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: route.params.email },
  });

  async function submitEmail({ email }: { email: string }): Promise<void> {
    try {
      await requestCode(email);
    } catch (error) {
      if (!isRequestFailure(error) || error.code !== "rate_limited") throw error;
      setError("email", { message: RATE_LIMIT_MESSAGE });
    }
  }

  return (
    <FormContainer submitLabel="Send e-mail" onSubmit={handleSubmit(submitEmail)}>
      <Introduction title={title} message={requestMessage} />
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        textContentType="username"
        autoFocus
      />
      {purpose === "sign_up" && (
        <>
          <Text variant="caption" color="textMuted" align="center">
            By creating an account, you agree to Cloche's terms.
          </Text>
          <LegalLinks />
        </>
      )}
    </FormContainer>
  );
}
