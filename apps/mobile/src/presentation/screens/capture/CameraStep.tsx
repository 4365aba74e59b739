import type { CaptureAngle } from "@cloche/domain";
import { CameraView } from "expo-camera";
import { useRef, useState, type ReactElement } from "react";
import { Linking, StyleSheet } from "react-native";
import type { CaptureShot } from "@/application/jobs";
import { useServices } from "@/application/services/useServices";
import { getPhotoTilt, getTiltAdvice } from "@/domain/capture/tilt.rules";
import { Button, EmptyState, Notice, ScreenContainer } from "@/presentation/components";
import { useAsyncAction } from "@/presentation/hooks";
import { AngleGuide } from "./AngleGuide";
import { ANGLE_NAMES } from "./capture.text";
import { CaptureOverlay } from "./CaptureOverlay";
import { PhotoFrame } from "./PhotoFrame";
import { TiltIndicator } from "./TiltIndicator";
import { useCameraPermission } from "./useCameraPermission";
import { useTilt } from "./useTilt";

interface CameraStepProps {
  angle: CaptureAngle;
  onShot: (shot: CaptureShot) => Promise<void>;
}

export function CameraStep({ angle, onShot }: CameraStepProps): ReactElement {
  const { photos } = useServices();
  const permission = useCameraPermission();
  const tilt = useTilt();
  const advice = tilt && getTiltAdvice(tilt, angle);
  const cameraRef = useRef<CameraView>(null);
  const [cameraStatus, setCameraStatus] = useState<"starting" | "ready" | "failed">("starting");

  const shutter = useAsyncAction(async () => {
    const picture = await cameraRef.current?.takePictureAsync({ exif: true, shutterSound: false });
    if (!picture) return;
    const photo = await photos.convertPhoto(picture);
    await onShot({ angle, photo, ...getPhotoTilt(tilt, angle, photo) });
  });
  const library = useAsyncAction(async () => {
    const photo = await photos.pickPhoto("library");
    if (photo) await onShot({ angle, photo, elevationDeg: null, rollDeg: null });
  });
  const errorMessage = shutter.errorMessage ?? library.errorMessage;

  return (
    <ScreenContainer
      footer={
        <>
          {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
          {permission === "denied" ? (
            <Button label="Open settings" onPress={() => Linking.openSettings()} />
          ) : (
            <Button
              label="Take photo"
              icon="camera-outline"
              isLoading={shutter.isPending}
              disabled={cameraStatus !== "ready" || library.isPending}
              onPress={shutter.run}
            />
          )}
          <Button
            variant="plain"
            size="compact"
            label="Choose from library"
            isLoading={library.isPending}
            disabled={shutter.isPending}
            onPress={library.run}
          />
        </>
      }
    >
      {permission === "denied" && (
        <EmptyState
          icon="camera-outline"
          title="The camera is off for Cloche"
          message={`Allow it in your phone's settings, or choose the ${ANGLE_NAMES[angle].toLowerCase()} photo from your library.`}
        />
      )}
      {cameraStatus === "failed" && (
        <Notice
          tone="danger"
          message="The camera didn't start. Close other apps that use it, or choose a photo from your library."
        />
      )}
      {permission === "granted" && (
        <>
          <PhotoFrame>
            <CameraView
              ref={cameraRef}
              ratio="4:3"
              style={StyleSheet.absoluteFill}
              onCameraReady={() => setCameraStatus("ready")}
              onMountError={() => setCameraStatus("failed")}
            />
            <CaptureOverlay angle={angle} isAligned={advice === "aligned"} />
          </PhotoFrame>
          {tilt && advice && (
            <TiltIndicator angle={angle} elevationDeg={tilt.elevationDeg} advice={advice} />
          )}
        </>
      )}
      {/* Last, so that a small screen shows the whole viewfinder without scrolling. */}
      <AngleGuide angle={angle} />
    </ScreenContainer>
  );
}
