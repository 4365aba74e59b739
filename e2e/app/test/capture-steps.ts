import { CAPTURE_ANGLES } from "@cloche/domain";
import { fakeCamera } from "@/test/fake-camera";
import { getSamplePhotoPath } from "./node-photo-service";
import { pressControls } from "./screen-steps";

export function takePhoto(photoPath: string) {
  fakeCamera.photoPaths.push(photoPath);
  return pressControls("Take photo");
}

/** Leads from the first camera step to the review of all three photos. */
export async function takeThreePhotos() {
  for (const angle of CAPTURE_ANGLES) {
    await takePhoto(getSamplePhotoPath(angle));
    await pressControls("Use this photo");
  }
}
