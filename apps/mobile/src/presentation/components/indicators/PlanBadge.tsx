import type { Plan } from "@cloche/domain";
import type { ReactElement } from "react";
import { Badge } from "./Badge";

export function PlanBadge({ plan }: { plan: Plan }): ReactElement {
  return plan === "premium" ? (
    <Badge tone="accent" icon="sparkles" label="Premium" />
  ) : (
    <Badge label="Free plan" />
  );
}
