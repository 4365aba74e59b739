import type { Menu } from "@cloche/domain";
import type { ReactElement } from "react";
import { Badge } from "@/presentation/components";

export function MenuStatusBadge({ menu }: { menu: Menu }): ReactElement {
  if (!menu.published) return <Badge label="Draft" />;
  return <Badge tone="success" label={menu.unlisted ? "Published, unlisted" : "Published"} />;
}
