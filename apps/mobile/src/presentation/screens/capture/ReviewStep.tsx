import { LIMITS, selectGenerationSource, type CaptureAngle } from "@cloche/domain";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { CaptureShot, CaptureSubmission } from "@/application/jobs";
import { selectMediaSlots } from "@/application/media";
import { useCurrentVenue } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import { selectIsOnline } from "@/application/sync";
import { enqueuePhoto } from "@/application/uploads";
import { formatWidth, type DishWidth } from "@/domain/capture/dish-width.rules";
import {
  Button,
  ChevronRow,
  ConnectionNotice,
  Notice,
  ScreenContainer,
  SwitchRow,
  Text,
} from "@/presentation/components";
import { useAsyncAction } from "@/presentation/hooks";
import { GenerationCost } from "./GenerationCost";
import { ShotList } from "./ShotList";
import { SubmissionStatus } from "./SubmissionStatus";

interface ReviewStepProps {
  productId: string;
  isReplacement: boolean;
  shots: CaptureShot[];
  dishWidth: DishWidth;
  /** Set from the moment of submission until the server accepts the job. */
  submission: CaptureSubmission | undefined;
  onRetake: (angle?: CaptureAngle) => Promise<void>;
  onEditWidth: () => void;
  onSubmit: () => Promise<void>;
}

export function ReviewStep({
  productId,
  isReplacement,
  shots,
  dishWidth: { widthCm, unit },
  submission,
  onRetake,
  onEditWidth,
  onSubmit,
}: ReviewStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const canGenerate = selectGenerationSource(useCurrentVenue(), new Date()) !== null;
  const slots = useAppSelector((state) => selectMediaSlots(state, productId));
  const hasSlotForPhoto = slots.length + (isReplacement ? 0 : 1) < LIMITS.mediaPerProduct;
  const hasPhoto = slots.some(({ kind }) => kind === "photo" || kind === "upload");
  const [shouldAddPhoto, setShouldAddPhoto] = useState(!hasPhoto);

  const submit = useAsyncAction(async () => {
    await onSubmit();
    const photo = shots.find(({ angle }) => angle === "oblique")?.photo;
    if (photo && hasSlotForPhoto && shouldAddPhoto) {
      await dispatch(enqueuePhoto(photo, { type: "product", id: productId }));
    }
  });

  const submitButton = canGenerate && (
    <Button
      label="Create 3D model"
      isLoading={submit.isPending}
      disabled={!isOnline}
      onPress={submit.run}
    />
  );
  return (
    <ScreenContainer
      footer={
        submission ? <SubmissionStatus submission={submission} onRetake={onRetake} /> : submitButton
      }
    >
      {!submission && <ConnectionNotice subject="Creating a 3D model" />}
      {submit.errorMessage !== null && <Notice tone="danger" message={submit.errorMessage} />}
      {!submission && shots.some(({ elevationDeg }) => elevationDeg === null) && (
        <Text color="textMuted">Check each photo against its angle.</Text>
      )}
      <ShotList
        shots={shots}
        disabled={submit.isPending || (submission !== undefined && !submission.failure)}
        onRetake={onRetake}
      />
      {!submission && <GenerationCost />}
      {submission ? (
        <Notice message="Your photos are saved with the item, so you can leave this screen." />
      ) : (
        <View>
          <ChevronRow
            title="Width"
            value={widthCm === null ? "Not set" : `${formatWidth(widthCm, unit)} ${unit}`}
            onPress={onEditWidth}
          />
          {hasSlotForPhoto && (
            <SwitchRow
              title="Use the 45° shot as the item's photo"
              value={shouldAddPhoto}
              onChange={setShouldAddPhoto}
            />
          )}
        </View>
      )}
    </ScreenContainer>
  );
}
