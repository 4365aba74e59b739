import type { AuthPurpose } from "@cloche/domain";
import { useState } from "react";
import { requestVerification } from "@/application/account";
import { useServices } from "@/application/services/useServices";
import { useAppDispatch } from "@/application/store/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";

/** Returns a function that mails a code to `email`, and opens the screen where it is typed. */
export function useVerificationRequest(purpose: AuthPurpose): (email: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [requestId] = useState(useServices().createId);
  return async (email) => {
    const request = { purpose, email, requestId };
    await dispatch(requestVerification(request));
    navigation.navigate("Verification", request);
  };
}
