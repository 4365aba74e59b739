import type { Design, DesignPatch } from "@cloche/domain";
import { useMemo, useState } from "react";
import {
  createImageRemovalPatch,
  DESIGN_IMAGE_FIELDS,
  saveDesignChanges,
  type DesignImageChanges,
} from "@/application/designs";
import { useAppDispatch } from "@/application/store/hooks";
import type { DesignImageField, ImageChange } from "@/application/uploads";
import { pickChangedFields } from "@/presentation/forms/changed-fields";
import type { PendingPhoto, PreviewDraft } from "@/presentation/screens/preview/preview.rules";

interface DesignDraft {
  /** `savedDesign` with the unsaved style, palette, font and layout. */
  design: Design;
  imageChanges: DesignImageChanges;
  previewDraft: PreviewDraft;
  hasChanges: boolean;
  changeSettings: (patch: DesignPatch) => void;
  changeImage: (field: DesignImageField, change: ImageChange) => void;
  saveChanges: () => Promise<void>;
}

function listPendingPhotos(id: string, imageChanges: DesignImageChanges): PendingPhoto[] {
  return DESIGN_IMAGE_FIELDS.flatMap((field): PendingPhoto[] => {
    const photo = imageChanges[field];
    return photo ? [{ ...photo, target: { type: "design", id, field } }] : [];
  });
}

/** Holds only what the user chose, so that saving keeps a colleague's changes to other fields. */
export function useDesignDraft(savedDesign: Design): DesignDraft {
  const dispatch = useAppDispatch();
  const [settings, setSettings] = useState<DesignPatch>({});
  const [imageChanges, setImageChanges] = useState<DesignImageChanges>({});
  const { id } = savedDesign;
  const patch = pickChangedFields<DesignPatch>(savedDesign, settings);
  const previewDraft = useMemo(
    () => ({
      design: { ...settings, ...createImageRemovalPatch(imageChanges) },
      photos: listPendingPhotos(id, imageChanges),
    }),
    [id, settings, imageChanges],
  );

  return {
    design: { ...savedDesign, ...settings },
    imageChanges,
    previewDraft,
    hasChanges: patch !== null || Object.keys(imageChanges).length > 0,
    changeSettings: (change) => setSettings((current) => ({ ...current, ...change })),
    changeImage: (field, change) => setImageChanges((current) => ({ ...current, [field]: change })),
    saveChanges: () => dispatch(saveDesignChanges(id, patch ?? {}, imageChanges)),
  };
}
