import type { BillingHistoryEntry } from "@cloche/domain";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BottomSheet, ChevronRow, ListRow, SectionHeader, Text } from "@/presentation/components";
import { useDisclosure } from "@/presentation/hooks";
import { getErrorMessage } from "@/presentation/text/error.text";
import { describeHistoryEntry, formatDate } from "./profile.text";

const INLINE_ENTRY_COUNT = 3;
const TITLE = "Charges and refunds";

function renderEntry(entry: BillingHistoryEntry): ReactElement {
  const { title, amounts } = describeHistoryEntry(entry);
  return (
    <ListRow
      key={entry.id}
      title={title}
      subtitle={formatDate(entry.createdAt)}
      trailing={
        <Text variant="label" align="right">
          {amounts.join("\n")}
        </Text>
      }
    />
  );
}

interface HistorySectionProps {
  /** `undefined` until it has loaded. */
  history: BillingHistoryEntry[] | undefined;
  error: unknown;
  onRetry: () => unknown;
}

export function HistorySection({ history, error, onRetry }: HistorySectionProps): ReactElement {
  const sheet = useDisclosure();

  function renderStatus(): ReactElement {
    if (history) return <ListRow color="textMuted" title="Purchases and 3D models appear here." />;
    if (!error) return <ListRow color="textMuted" title="Loading…" />;
    return (
      <ListRow icon="refresh" title="Try again" error={getErrorMessage(error)} onPress={onRetry} />
    );
  }

  return (
    <View>
      <SectionHeader title={TITLE} />
      {history?.length ? history.slice(0, INLINE_ENTRY_COUNT).map(renderEntry) : renderStatus()}
      {history && history.length > INLINE_ENTRY_COUNT && (
        <ChevronRow color="primary" title="Show more" onPress={sheet.open} />
      )}
      <BottomSheet title={TITLE} isOpen={sheet.isOpen} onClose={sheet.close}>
        <View>{history?.map(renderEntry)}</View>
      </BottomSheet>
    </View>
  );
}
