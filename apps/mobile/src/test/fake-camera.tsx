import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";

/** The state behind the `expo-camera` mock. Each shutter press takes the next of `photoPaths`. */
export const fakeCamera = { isPermissionGranted: true, photoPaths: [] as string[] };

export function resetFakeCamera() {
  Object.assign(fakeCamera, { isPermissionGranted: true, photoPaths: [] });
}

const readPermission = () => ({ granted: fakeCamera.isPermissionGranted });

export function useCameraPermissions() {
  return [readPermission(), readPermission, readPermission];
}

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({
      uri: fakeCamera.photoPaths.shift(),
      exif: { FocalLenIn35mmFilm: 26 },
    }),
  }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return <View />;
}
