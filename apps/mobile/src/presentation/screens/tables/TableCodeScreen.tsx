import type { ReactElement } from "react";
import { useAppSelector } from "@/application/store/hooks";
import { deleteTable, selectTableById, type LocalTable } from "@/application/tables";
import { confirmAction, DeletedRecordScreen, ScreenHeader } from "@/presentation/components";
import { useDispatchWithToast } from "@/presentation/hooks";
import type { FeatureScreenProps, TableStackParams } from "@/presentation/navigation/routes";
import { CodeExporter } from "./CodeExporter";

export function TableCodeScreen({
  route,
  navigation,
}: FeatureScreenProps<TableStackParams, "TableCode">): ReactElement {
  const { tableId } = route.params;
  const dispatchWithToast = useDispatchWithToast();
  const table = useAppSelector((state) => selectTableById(state, tableId));
  if (!table) return <DeletedRecordScreen noun="table" />;

  async function confirmDeletion({ label, code }: LocalTable): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${label}?`,
      message: code
        ? `Its printed code, ${code}, will still open your venue's menu, but will no longer belong to a table.`
        : "It has no printed code yet.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await dispatchWithToast(deleteTable(tableId));
  }

  return (
    <CodeExporter fileTitle={`QR code ${table.label}`} codes={[table]}>
      <ScreenHeader
        title={table.label}
        actions={[
          {
            label: "Edit table",
            icon: "create-outline",
            onPress: () => navigation.navigate("TableForm", { tableId }),
          },
          { label: "Delete table", icon: "trash-outline", onPress: () => confirmDeletion(table) },
        ]}
      />
    </CodeExporter>
  );
}
