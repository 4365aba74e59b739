import type { ReactElement, ReactNode } from "react";
import { useAsyncAction } from "@/presentation/hooks/useAsyncAction";
import { Button } from "../buttons/Button";
import { Notice } from "../feedback/Notice";
import { ScreenContainer } from "./ScreenContainer";

interface FormContainerProps {
  /** Usually `handleSubmit(save)`. A rejection is displayed above the button. */
  onSubmit: () => Promise<unknown>;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** A second way to submit, such as "Save and add another". */
  secondarySubmit?: { label: string; onSubmit: () => Promise<unknown> };
  children: ReactNode;
}

/** A scrolling form with its submit button pinned above the keyboard. */
export function FormContainer({
  onSubmit,
  submitLabel = "Save",
  isSubmitDisabled = false,
  secondarySubmit,
  children,
}: FormContainerProps): ReactElement {
  const submission = useAsyncAction((submit: () => Promise<unknown>) => submit());
  return (
    <ScreenContainer
      footer={
        <>
          {submission.errorMessage !== null && (
            <Notice tone="danger" message={submission.errorMessage} />
          )}
          <Button
            label={submitLabel}
            isLoading={submission.isPending}
            disabled={isSubmitDisabled}
            onPress={() => submission.run(onSubmit)}
          />
          {secondarySubmit && (
            <Button
              variant="plain"
              size="compact"
              label={secondarySubmit.label}
              disabled={isSubmitDisabled || submission.isPending}
              onPress={() => submission.run(secondarySubmit.onSubmit)}
            />
          )}
        </>
      }
    >
      {children}
    </ScreenContainer>
  );
}
