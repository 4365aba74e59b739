import type { ReactElement } from "react";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { selectSortedTables } from "@/application/tables";
import { ScreenHeader } from "@/presentation/components";
import { formatCount } from "@/presentation/text/count.text";
import { CodeExporter } from "./CodeExporter";

export function AllCodesScreen(): ReactElement {
  const venue = useCurrentVenue();
  const tables = useAppSelector(selectSortedTables);
  return (
    <CodeExporter fileTitle={`QR codes ${venue.name}`} codes={tables}>
      <ScreenHeader title={`Export ${formatCount(tables.length, "table")}`} />
    </CodeExporter>
  );
}
