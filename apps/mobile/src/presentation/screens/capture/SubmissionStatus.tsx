import { capturePhotoSchema, selectGenerationSource, type CaptureAngle } from "@cloche/domain";
import type { ReactElement } from "react";
import { retryCapture, type CaptureSubmission } from "@/application/jobs";
import { useCurrentVenue } from "@/application/session";
import { useAppSelector } from "@/application/store/hooks";
import { selectIsOnline, selectTransferProgress } from "@/application/sync";
import { requiresNewPhotos } from "@/domain/capture/photo-quality.rules";
import { LabeledProgress, Notice, type LabeledAction } from "@/presentation/components";
import { useDispatchWithToast, usePaywall } from "@/presentation/hooks";
import { getErrorMessage } from "@/presentation/text/error.text";
import { ANGLE_NAMES } from "./capture.text";

interface SubmissionStatusProps {
  submission: CaptureSubmission;
  /** Receives the angle of the refused photo, when the server named one. */
  onRetake: (angle?: CaptureAngle) => unknown;
}

/** The state of a capture between its submission and the start of its job. */
export function SubmissionStatus({
  submission: { id, failure },
  onRetake,
}: SubmissionStatusProps): ReactElement {
  const dispatchWithToast = useDispatchWithToast();
  const { openPaywall } = usePaywall();
  const venue = useCurrentVenue();
  const isOnline = useAppSelector(selectIsOnline);
  const progress = useAppSelector((state) => selectTransferProgress(state, id));
  const retryAction = { label: "Retry", onPress: () => dispatchWithToast(retryCapture(id)) };

  if (!failure) {
    return isOnline ? (
      <LabeledProgress label="Uploading photos" progress={progress} />
    ) : (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        message="The upload needs a connection, and continues when you have one."
        action={retryAction}
      />
    );
  }

  const angle = capturePhotoSchema.shape.angle.safeParse(failure.details?.angle).data;

  function getAction(errorCode: string): LabeledAction {
    if (requiresNewPhotos(errorCode)) return { label: "Retake", onPress: () => onRetake(angle) };
    if (selectGenerationSource(venue, new Date())) return retryAction;
    const label = venue.plan === "premium" ? "Buy credits" : "See Premium";
    return { label, onPress: () => openPaywall("generation") };
  }

  const message = getErrorMessage(failure);
  return (
    <Notice
      tone="danger"
      message={angle ? `${ANGLE_NAMES[angle]}: ${message}` : message}
      action={getAction(failure.code)}
    />
  );
}
