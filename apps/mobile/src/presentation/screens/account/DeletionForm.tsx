import { useState, type ReactElement, type ReactNode } from "react";
import { Button, LabeledInput, Notice, ScreenContainer } from "@/presentation/components";
import { useAsyncAction } from "@/presentation/hooks";

const CONFIRMATION_WORD = "DELETE";

interface DeletionFormProps {
  submitLabel: string;
  isSubmitDisabled?: boolean;
  onSubmit: () => Promise<unknown>;
  children: ReactNode;
}

/** For a deletion that cannot be undone: the button works only after a word is typed. */
export function DeletionForm({
  submitLabel,
  isSubmitDisabled = false,
  onSubmit,
  children,
}: DeletionFormProps): ReactElement {
  const [typedWord, setTypedWord] = useState("");
  const deletion = useAsyncAction(onSubmit);
  const isConfirmed = typedWord.trim().toUpperCase() === CONFIRMATION_WORD;
  return (
    <ScreenContainer
      footer={
        <>
          {deletion.errorMessage !== null && (
            <Notice tone="danger" message={deletion.errorMessage} />
          )}
          <Button
            variant="danger"
            label={submitLabel}
            isLoading={deletion.isPending}
            disabled={isSubmitDisabled || !isConfirmed}
            onPress={deletion.run}
          />
        </>
      }
    >
      {children}
      <LabeledInput
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedWord}
        onChangeText={setTypedWord}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ScreenContainer>
  );
}
