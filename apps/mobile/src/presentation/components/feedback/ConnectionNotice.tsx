import type { ReactElement } from "react";
import { useAppSelector } from "@/application/store/hooks";
import { selectIsOnline } from "@/application/sync";
import { Notice } from "./Notice";

/** While offline, displays "Publishing needs a connection." for the `subject` "Publishing". */
export function ConnectionNotice({ subject }: { subject: string }): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={`${subject} needs a connection.`}
    />
  );
}
