import { getLocalizedText, type Language } from "@cloche/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  discardMutation,
  retryMutation,
  type FailedMutation,
  type Mutation,
} from "@/application/outbox";
import { selectProductById } from "@/application/products";
import { selectVenues, useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import type { RootState } from "@/application/store/store.types";
import { RADIUS, SPACING } from "@/config/theme";
import { Button, confirmAction, Text } from "@/presentation/components";
import { useColors, useDispatchWithToast } from "@/presentation/hooks";
import { getErrorMessage } from "@/presentation/text/error.text";
import { getMutationTitle } from "./mutation-title.text";
import { listEnteredValues } from "./mutation-values.text";

function selectBulkProductNames(state: RootState, mutation: Mutation, language: Language): string {
  if (mutation.type !== "applyBulkAction") return "";
  return mutation.body.productIds
    .flatMap((id) => selectProductById(state, id) ?? [])
    .map(({ names }) => getLocalizedText(names, language))
    .join(", ");
}

export function FailedMutationRow({ entry }: { entry: FailedMutation }): ReactElement {
  const colors = useColors();
  const dispatchWithToast = useDispatchWithToast();
  const { id: venueId, defaultLang, timeZone } = useCurrentVenue();
  const context = useAppSelector((state) =>
    entry.venueId === venueId
      ? selectBulkProductNames(state, entry.mutation, defaultLang)
      : `At ${selectVenues(state).find(({ id }) => id === entry.venueId)?.name ?? "another venue"}`,
  );
  const values = listEnteredValues(entry.mutation, timeZone);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Discard this change?",
      message: "It exists only on this phone, and can't be brought back.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) await dispatchWithToast(discardMutation(entry.id));
  }

  return (
    <View style={[styles.row, { borderBottomColor: colors.border }]}>
      <View>
        <Text variant="heading" role="heading">
          {getMutationTitle(entry, defaultLang)}
        </Text>
        {context !== "" && (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {context}
          </Text>
        )}
        <Text color="danger">{getErrorMessage(entry.failure)}</Text>
      </View>
      {values.length > 0 && (
        <View style={[styles.values, { borderColor: colors.border }]}>
          {values.map(({ label, text }) => (
            <View key={label} style={styles.line}>
              <Text variant="caption" color="textMuted" style={styles.column}>
                {label}
              </Text>
              <Text variant="caption" selectable style={styles.wideColumn}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View style={styles.line}>
        <Button
          variant="secondary"
          size="compact"
          icon="trash-outline"
          label="Discard"
          style={styles.column}
          onPress={confirmDiscard}
        />
        <Button
          variant="secondary"
          size="compact"
          icon="refresh-outline"
          label="Retry"
          style={styles.column}
          onPress={() => dispatchWithToast(retryMutation(entry.id))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.md,
    paddingVertical: SPACING.screen,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  values: { gap: SPACING.xs, padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.control },
  line: { flexDirection: "row", gap: SPACING.sm },
  column: { flex: 1 },
  wideColumn: { flex: 2 },
});
