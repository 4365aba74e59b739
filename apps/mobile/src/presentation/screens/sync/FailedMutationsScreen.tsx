import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { retryAllMutations, selectFailedMutations } from "@/application/outbox";
import { useAppSelector } from "@/application/store/hooks";
import { SPACING } from "@/config/theme";
import { Button, EmptyState, ScreenContainer, ScreenHeader, Text } from "@/presentation/components";
import { useDispatchWithToast } from "@/presentation/hooks";
import type { RootScreenProps } from "@/presentation/navigation/routes";
import { FailedMutationRow } from "./FailedMutationRow";

export function FailedMutationsScreen({
  navigation,
}: RootScreenProps<"FailedMutations">): ReactElement {
  const dispatchWithToast = useDispatchWithToast();
  const entries = useAppSelector(selectFailedMutations);
  return (
    <ScreenContainer
      layout="fill"
      footer={
        entries.length > 1 && (
          <Button label="Retry all" onPress={() => dispatchWithToast(retryAllMutations())} />
        )
      }
    >
      <ScreenHeader title="Couldn't sync" />
      {entries.length === 0 ? (
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title="Nothing left to fix"
          message="A change that can't be saved is kept here until you decide."
          action={{ label: "Done", onPress: () => navigation.goBack() }}
        />
      ) : (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <FailedMutationRow entry={item} />}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text color="textMuted">
              Guests and your team don't see these changes. Retry them, or discard them.
            </Text>
          }
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
});
