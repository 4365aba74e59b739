import { Linking } from "react-native";
import { useServices } from "@/application/services/useServices";
import { CameraPermissionError, type PhotoService } from "@/domain/device/photo-service.interface";
import { useToast } from "@/presentation/components";

/** Like `PhotoService.pickPhoto`, but a denied camera offers Settings and resolves with `null`. */
export function usePhotoPicker(): PhotoService["pickPhoto"] {
  const { photos } = useServices();
  const showToast = useToast();
  return async (source, format) => {
    try {
      return await photos.pickPhoto(source, format);
    } catch (error) {
      if (!(error instanceof CameraPermissionError)) throw error;
      showToast("Allow the camera in Settings, or choose a photo from your library.", {
        label: "Settings",
        onPress: () => Linking.openSettings(),
      });
      return null;
    }
  };
}
