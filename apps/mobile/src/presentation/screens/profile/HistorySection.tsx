import type { BillingHistoryEntry } from "@cloche/domain";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useListBillingHistoryInfiniteQuery } from "@/application/billing";
import {
  BottomSheet,
  Button,
  ChevronRow,
  ListRow,
  Notice,
  SectionHeader,
  Text,
} from "@/presentation/components";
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

export function HistorySection(): ReactElement {
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } =
    useListBillingHistoryInfiniteQuery(undefined, { skip: !useIsFocused() });
  const history = data?.pages.flatMap(({ entries }) => entries);
  const sheet = useDisclosure();

  function renderStatus(): ReactElement {
    if (history) return <ListRow color="textMuted" title="Purchases and 3D models appear here." />;
    if (!error) return <ListRow color="textMuted" title="Loading…" />;
    return (
      <ListRow
        icon="refresh"
        title="Try again"
        error={getErrorMessage(error)}
        onPress={() => refetch()}
      />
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
        {error && <Notice tone="danger" message={getErrorMessage(error)} />}
        {hasNextPage && (
          <Button
            variant="secondary"
            label="Show older"
            isLoading={isFetchingNextPage}
            onPress={() => fetchNextPage()}
          />
        )}
      </BottomSheet>
    </View>
  );
}
