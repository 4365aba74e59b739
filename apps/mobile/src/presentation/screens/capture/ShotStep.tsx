import type { CaptureAngle } from "@cloche/domain";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { CaptureShot } from "@/application/jobs";
import { useServices } from "@/application/services/useServices";
import { findPhotoDefect, type PhotoDefect } from "@/domain/capture/photo-quality.rules";
import { Button, Notice, ScreenContainer } from "@/presentation/components";
import { CameraStep } from "./CameraStep";
import { ANGLE_NAMES, ANGLE_VIEWS, PHOTO_DEFECT_MESSAGES } from "./capture.text";
import { PhotoFrame } from "./PhotoFrame";

interface ShotStepProps {
  angle: CaptureAngle;
  onConfirm: (shot: CaptureShot) => void;
}

interface CheckedShot {
  shot: CaptureShot;
  defect: PhotoDefect | null;
}

/** Takes the photo for one `angle`, checks it, and asks to confirm or retake it. */
export function ShotStep({ angle, onConfirm }: ShotStepProps): ReactElement {
  const { photos } = useServices();
  const [candidate, setCandidate] = useState<CheckedShot | null>(null);

  async function checkShot(shot: CaptureShot): Promise<void> {
    setCandidate({ shot, defect: await findPhotoDefect(shot.photo, photos) });
  }

  if (!candidate) return <CameraStep angle={angle} onShot={checkShot} />;
  const { shot, defect } = candidate;
  return (
    <ScreenContainer
      footer={
        defect ? (
          <Button label="Retake" onPress={() => setCandidate(null)} />
        ) : (
          <>
            <Button label="Use this photo" onPress={() => onConfirm(shot)} />
            <Button
              variant="plain"
              size="compact"
              label="Retake"
              onPress={() => setCandidate(null)}
            />
          </>
        )
      }
    >
      {defect ? (
        <Notice tone="danger" message={PHOTO_DEFECT_MESSAGES[defect]} />
      ) : (
        <Notice message={`Check that this photo shows ${ANGLE_VIEWS[angle]}.`} />
      )}
      <PhotoFrame>
        <Image
          source={shot.photo.uri}
          alt={`${ANGLE_NAMES[angle]} photo`}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </PhotoFrame>
    </ScreenContainer>
  );
}
