import type { ReactElement } from "react";
import { useAppSelector } from "@/application/store/hooks";
import { selectIsOnline, selectTransferProgress } from "@/application/sync";
import { retryUpload, type QueuedUpload } from "@/application/uploads";
import { LabeledProgress, Notice } from "@/presentation/components";
import { useDispatchWithToast } from "@/presentation/hooks";
import { getErrorMessage } from "@/presentation/text/error.text";

interface UploadStatusProps {
  upload: QueuedUpload;
  /** Names the photo at the start of a sentence, such as "Photo 2" or "Logo". */
  label: string;
}

export function UploadStatus({ upload, label }: UploadStatusProps): ReactElement {
  const dispatchWithToast = useDispatchWithToast();
  const isOnline = useAppSelector(selectIsOnline);
  const progress = useAppSelector((state) => selectTransferProgress(state, upload.id));
  const retryAction = { label: "Retry", onPress: () => dispatchWithToast(retryUpload(upload.id)) };

  if (upload.failure) {
    const message = `${label} wasn't uploaded. ${getErrorMessage(upload.failure)}`;
    return <Notice tone="danger" message={message} action={retryAction} />;
  }
  if (!isOnline) {
    const message = `${label} is saved on this phone, and uploads when you're back online.`;
    return <Notice icon="cloud-offline-outline" message={message} action={retryAction} />;
  }
  return <LabeledProgress label={`Uploading ${label.toLowerCase()}`} progress={progress} />;
}
