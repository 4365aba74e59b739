import type { ReactElement } from "react";
import { useAppSelector } from "@/application/store/hooks";
import { selectUploadByTarget, type UploadTarget } from "@/application/uploads";
import { UploadStatus } from "./UploadStatus";

interface ImageUploadStatusProps {
  target: UploadTarget;
  label: string;
}

/** Renders nothing unless a photo for `target` is queued or was refused. */
export function ImageUploadStatus({ target, label }: ImageUploadStatusProps): ReactElement | null {
  const upload = useAppSelector((state) => selectUploadByTarget(state, target));
  return upload ? <UploadStatus upload={upload} label={label} /> : null;
}
