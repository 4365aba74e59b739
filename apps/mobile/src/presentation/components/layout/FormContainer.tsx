import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/config/theme";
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
          <View style={styles.buttons}>
            {secondarySubmit && (
              <Button
                variant="secondary"
                size="compact"
                label={secondarySubmit.label}
                disabled={isSubmitDisabled || submission.isPending}
                style={styles.secondaryButton}
                onPress={() => submission.run(secondarySubmit.onSubmit)}
              />
            )}
            <Button
              label={submitLabel}
              isLoading={submission.isPending}
              disabled={isSubmitDisabled}
              style={styles.primaryButton}
              onPress={() => submission.run(onSubmit)}
            />
          </View>
        </>
      }
    >
      {children}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  // Two lines of buttons above the keyboard would leave a small phone one visible field.
  buttons: { flexDirection: "row", gap: SPACING.sm },
  primaryButton: { flex: 1 },
  secondaryButton: { maxWidth: "55%" },
});
