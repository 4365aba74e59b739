import { isQualityError, type Media } from "@cloche/domain";
import type { ReactElement } from "react";
import {
  discardCapture,
  loadJob,
  resubmitJob,
  selectJobById,
  type CaptureSubmission,
} from "@/application/jobs";
import type { ModelSlot } from "@/application/media";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { Button, LabeledProgress, Notice } from "@/presentation/components";
import { useAsyncAction, useDispatchWithToast } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";
import { JOB_ERROR_ADVICE, STAGE_NAMES } from "./capture.text";
import { SubmissionStatus } from "./SubmissionStatus";
import { useOpenCapture } from "./useOpenCapture";

interface MediaProps {
  media: Media;
}

function QueuedCapture({ capture }: { capture: CaptureSubmission }): ReactElement {
  const dispatchWithToast = useDispatchWithToast();
  const openCapture = useOpenCapture();

  async function retakePhotos(): Promise<void> {
    await dispatchWithToast(discardCapture(capture.id));
    openCapture(capture.productId, capture.replacesMediaId);
  }

  return <SubmissionStatus submission={capture} onRetake={retakePhotos} />;
}

function RunningModel({ media }: MediaProps): ReactElement {
  const job = useAppSelector((state) => selectJobById(state, media.jobId ?? ""));
  const label = job?.stage ? STAGE_NAMES[job.stage] : "Waiting to start";
  return <LabeledProgress label={label} progress={job?.progress ?? 0} />;
}

function FailedModel({ media: { id, productId, jobId, error } }: MediaProps): ReactElement {
  const dispatch = useAppDispatch();
  const openCapture = useOpenCapture();
  const errorCode = error ?? "generation_failed";
  const retry = useAsyncAction(async () => {
    if (jobId && !isQualityError(errorCode)) return dispatch(resubmitJob(jobId));
    // Guided capture takes the dish's width from the failed job.
    if (jobId) await dispatch(loadJob(jobId));
    openCapture(productId, id);
  });
  const message = retry.errorMessage ?? `${JOB_ERROR_ADVICE[errorCode]} This attempt was free.`;
  return <Notice tone="danger" message={message} action={{ label: "Retry", onPress: retry.run }} />;
}

function ReadyModel({ media }: MediaProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      size="compact"
      icon="cube-outline"
      label="View in 3D"
      onPress={() =>
        navigation.navigate("CaptureStack", {
          screen: "ModelViewer",
          params: { mediaId: media.id },
        })
      }
    />
  );
}

/** The progress, failure or result of the 3D model in one media slot. */
export function ModelSlotStatus({ slot }: { slot: ModelSlot }): ReactElement {
  if (slot.kind === "capture") return <QueuedCapture capture={slot.capture} />;
  if (slot.media.status === "ready") return <ReadyModel media={slot.media} />;
  if (slot.media.status === "failed") return <FailedModel media={slot.media} />;
  return <RunningModel media={slot.media} />;
}
