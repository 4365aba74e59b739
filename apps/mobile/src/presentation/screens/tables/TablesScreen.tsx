import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { selectMenuById } from "@/application/menus";
import { useAppSelector } from "@/application/store/hooks";
import { selectIsCodePublished, selectSortedTables, type LocalTable } from "@/application/tables";
import { SPACING } from "@/config/theme";
import {
  Badge,
  Button,
  ChevronRow,
  EmptyState,
  ScreenContainer,
  ScreenHeader,
  SectionHeader,
  SnapshotGate,
} from "@/presentation/components";
import { useSnapshotRefreshControl } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { formatCount } from "@/presentation/text/count.text";
import { ALL_MENUS_LABEL } from "./table.text";

function TableRow({ table }: { table: LocalTable }): ReactElement {
  const navigation = useAppNavigation();
  const { id, label, menuId, code } = table;
  const menuName = useAppSelector((state) =>
    menuId ? selectMenuById(state, menuId)?.name : ALL_MENUS_LABEL,
  );
  const isPublished = useAppSelector((state) => selectIsCodePublished(state, menuId));
  return (
    <ChevronRow
      icon="qr-code-outline"
      title={label}
      subtitle={menuName}
      trailing={
        code ? (
          !isPublished && <Badge label="Not published" tone="warning" />
        ) : (
          <Badge label="No code yet" />
        )
      }
      onPress={() =>
        navigation.navigate("TableStack", { screen: "TableCode", params: { tableId: id } })
      }
    />
  );
}

export function TablesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const refreshControl = useSnapshotRefreshControl();
  const tables = useAppSelector(selectSortedTables);
  const hasTables = tables.length > 0;

  function openTableForm(): void {
    navigation.navigate("TableStack", { screen: "TableForm", params: {} });
  }

  const exportButton = (
    <Button
      label="Export all tables"
      icon="print-outline"
      onPress={() => navigation.navigate("TableStack", { screen: "AllCodes" })}
    />
  );

  return (
    <ScreenContainer layout="fill" footer={hasTables ? exportButton : undefined}>
      <ScreenHeader
        title="Tables and QR"
        actions={[{ label: "Add tables", icon: "add", onPress: openTableForm }]}
      />
      <SnapshotGate>
        <FlashList
          data={tables}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TableRow table={item} />}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <>
              <ChevronRow
                icon="storefront-outline"
                title="Venue code"
                subtitle="For your door, website and social media"
                style={styles.venueRow}
                onPress={() => navigation.navigate("TableStack", { screen: "VenueCode" })}
              />
              {hasTables && <SectionHeader title={formatCount(tables.length, "table")} />}
            </>
          }
          ListEmptyComponent={
            <EmptyState
              icon="qr-code-outline"
              title="No tables yet"
              message="Each table gets its own QR code, ready to print."
              action={{ label: "Add your tables", onPress: openTableForm }}
            />
          }
        />
      </SnapshotGate>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.screen },
  venueRow: { marginBottom: SPACING.sm },
});
