import type { ReactElement } from "react";
import type { ImageChange } from "@/application/uploads";
import type { PhotoFormat, PhotoSource } from "@/domain/device/photo-service.interface";
import { ActionSheet, type SheetAction, type SheetProps } from "@/presentation/components";
import { useErrorToast } from "@/presentation/hooks";
import { usePhotoPicker } from "./usePhotoPicker";

interface ImageActionSheetProps extends SheetProps {
  title: string;
  /** Says what kind of image works well. */
  hint: string;
  format: PhotoFormat;
  hasImage: boolean;
  onChange: (change: ImageChange) => void;
}

/** Replaces or removes a record's single image. */
export function ImageActionSheet({
  hint,
  format,
  hasImage,
  onChange,
  ...sheetProps
}: ImageActionSheetProps): ReactElement {
  const pickPhoto = usePhotoPicker();
  const showError = useErrorToast();

  async function replaceImage(source: PhotoSource): Promise<void> {
    const photo = await pickPhoto(source, format);
    if (photo) onChange(photo);
  }

  const actions: SheetAction[] = [
    {
      label: "Choose photo",
      subtitle: hint,
      icon: "images-outline",
      onPress: () => replaceImage("library").catch(showError),
    },
    {
      label: "Take photo",
      icon: "camera-outline",
      onPress: () => replaceImage("camera").catch(showError),
    },
  ];
  const removeAction: SheetAction = {
    label: "Remove",
    icon: "trash-outline",
    isDestructive: true,
    onPress: () => onChange(null),
  };
  return <ActionSheet actions={hasImage ? [...actions, removeAction] : actions} {...sheetProps} />;
}
