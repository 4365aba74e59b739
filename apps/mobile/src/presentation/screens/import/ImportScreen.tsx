import { importApi, type ImportDraft } from "@cloche/domain";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { useAppSelector } from "@/application/store/hooks";
import { selectIsOnline } from "@/application/sync";
import {
  Button,
  ChevronRow,
  ConnectionNotice,
  FormContainer,
  LoadingState,
  ProgressBar,
  ScreenContainer,
  SectionHeader,
  Text,
  TextField,
} from "@/presentation/components";
import type { FeatureScreenProps, ImportStackParams } from "@/presentation/navigation/routes";
import { FailureNotice } from "./FailureNotice";
import { SuggestedLinks } from "./SuggestedLinks";
import { useDraftReader } from "./useDraftReader";

export function ImportScreen({
  navigation,
  route,
}: FeatureScreenProps<ImportStackParams, "Import">): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { state, readLink, pickAndReadFile, cancelRead } = useDraftReader();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(importApi.readLink.body),
    defaultValues: { url: "" },
  });

  function openReview(draft: ImportDraft | null): void {
    if (draft) navigation.navigate("ImportReview", { draft, menuId: route.params.menuId });
  }

  const submitLink = handleSubmit(({ url }) => readLink(url).then(openReview));

  function followLink(url: string): Promise<void> {
    setValue("url", url);
    return submitLink();
  }

  if (state.status === "reading" || state.status === "uploading") {
    return (
      <ScreenContainer footer={<Button variant="secondary" label="Cancel" onPress={cancelRead} />}>
        {state.status === "uploading" && (
          <ProgressBar progress={state.progress} label="Sending the file" />
        )}
        <LoadingState
          message={state.status === "uploading" ? "Sending the file…" : "Reading your menu…"}
        />
      </ScreenContainer>
    );
  }
  return (
    <FormContainer onSubmit={submitLink} submitLabel="Read menu" isSubmitDisabled={!isOnline}>
      <Text color="textMuted">
        Cloche reads the categories, items, prices and photos. You check them before anything is
        saved.
      </Text>
      <ConnectionNotice subject="Importing" />
      <TextField
        control={control}
        name="url"
        label="Link to your menu"
        hint="A web page or a PDF"
        placeholder="example.com/menu"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void (isOnline && submitLink())}
      />
      {state.status === "failed" && (
        <>
          <FailureNotice failure={state.failure} />
          <SuggestedLinks
            title="Try one of these"
            urls={state.failure.suggestedUrls}
            disabled={!isOnline}
            onPress={followLink}
          />
        </>
      )}
      <View>
        <SectionHeader title="Or from a file" />
        <ChevronRow
          icon="document-attach-outline"
          title="Choose a PDF or CSV file"
          subtitle="A CSV file needs the headings Category, Name and Price. One exported from Cloche updates that menu's items."
          disabled={!isOnline}
          onPress={() => pickAndReadFile().then(openReview)}
        />
      </View>
    </FormContainer>
  );
}
