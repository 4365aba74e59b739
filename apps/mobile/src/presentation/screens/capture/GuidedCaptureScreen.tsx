import {
  CAPTURE_ANGLES,
  getLocalizedText,
  LIMITS,
  selectGenerationSource,
  type CaptureAngle,
} from "@cloche/domain";
import { usePreventRemove } from "@react-navigation/native";
import { getLocales } from "expo-localization";
import { useEffect, useState, type ReactElement } from "react";
import {
  discardCapture,
  selectCaptureById,
  selectJobById,
  submitCapture,
  type CaptureShot,
} from "@/application/jobs";
import { selectMediaById, selectMediaSlots } from "@/application/media";
import { selectProductById } from "@/application/products";
import { useCurrentVenue } from "@/application/session";
import { useAppDispatch, useAppSelector } from "@/application/store/hooks";
import type { DishWidth } from "@/domain/capture/dish-width.rules";
import {
  DeletedRecordScreen,
  EmptyState,
  ScreenContainer,
  ScreenHeader,
  useToast,
} from "@/presentation/components";
import { useUnsavedChangesGuard } from "@/presentation/hooks";
import type { CaptureStackParams, FeatureScreenProps } from "@/presentation/navigation/routes";
import { ANGLE_NAMES } from "./capture.text";
import { GenerationCost } from "./GenerationCost";
import { ReviewStep } from "./ReviewStep";
import { SetupStep } from "./SetupStep";
import { ShotStep } from "./ShotStep";

type GuidedCaptureScreenProps = FeatureScreenProps<CaptureStackParams, "GuidedCapture">;

function createInitialWidth(widthCm: number | null = null): DishWidth {
  return { widthCm, unit: getLocales()[0]?.measurementSystem === "us" ? "in" : "cm" };
}

function formatStepTitle(angle: CaptureAngle): string {
  const stepNumber = CAPTURE_ANGLES.indexOf(angle) + 1;
  return `Photo ${stepNumber} of ${CAPTURE_ANGLES.length}: ${ANGLE_NAMES[angle]}`;
}

/** Leads from the dish's width through three photos to a submitted job. */
export function GuidedCaptureScreen({ route }: GuidedCaptureScreenProps): ReactElement {
  const { productId, replacedMediaId = "" } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const venue = useCurrentVenue();
  const product = useAppSelector((state) => selectProductById(state, productId));
  const replacedMedia = useAppSelector((state) => selectMediaById(state, replacedMediaId));
  const replacedJob = useAppSelector((state) => selectJobById(state, replacedMedia?.jobId ?? ""));
  const slotCount = useAppSelector((state) => selectMediaSlots(state, productId).length);

  const [dishWidth, setDishWidth] = useState(() =>
    createInitialWidth(replacedJob?.capture.dishWidthCm),
  );
  const [isSetupOpen, setIsSetupOpen] = useState(true);
  const [shotsByAngle, setShotsByAngle] = useState<Partial<Record<CaptureAngle, CaptureShot>>>({});
  const [retakenAngle, setRetakenAngle] = useState<CaptureAngle>();
  const [jobId, setJobId] = useState<string | null>(null);
  const submission = useAppSelector((state) => selectCaptureById(state, jobId ?? ""));
  const shots = CAPTURE_ANGLES.flatMap((angle) => shotsByAngle[angle] ?? []);
  const nextAngle = retakenAngle ?? CAPTURE_ANGLES.find((angle) => !shotsByAngle[angle]);

  // Back returns from the first photo to the setup, and from a step that the review opened to it.
  const isAtFirstPhoto = !isSetupOpen && shots.length === 0;
  const isRevising = retakenAngle !== undefined || (isSetupOpen && shots.length > 0);
  const hasPreviousStep = product !== undefined && (isAtFirstPhoto || isRevising);
  usePreventRemove(hasPreviousStep, () => {
    setIsSetupOpen(isAtFirstPhoto);
    setRetakenAngle(undefined);
  });
  const { closeScreen } = useUnsavedChangesGuard(
    !hasPreviousStep && shots.length > 0 && jobId === null,
  );

  const isAccepted = jobId !== null && !submission && product !== undefined;
  useEffect(() => {
    if (!isAccepted) return;
    showToast("Your 3D model is being made");
    closeScreen();
  }, [isAccepted, showToast, closeScreen]);

  async function submitShots(): Promise<void> {
    const target = { productId, replacesMediaId: replacedMedia?.id };
    setJobId(await dispatch(submitCapture({ ...target, shots, dishWidthCm: dishWidth.widthCm })));
  }

  function confirmShot(shot: CaptureShot): void {
    setShotsByAngle({ ...shotsByAngle, [shot.angle]: shot });
    setRetakenAngle(undefined);
  }

  /** The shot of `angle` stays until another is confirmed. Without an `angle`, all three go. */
  async function retakeShots(angle?: CaptureAngle): Promise<void> {
    setRetakenAngle(angle);
    if (!angle) setShotsByAngle({});
    setJobId(null);
    if (jobId !== null) await dispatch(discardCapture(jobId));
  }

  function renderSetup(): ReactElement {
    const isFull = !replacedMedia && slotCount >= LIMITS.mediaPerProduct;
    if (isFull || !selectGenerationSource(venue, new Date())) {
      return (
        <ScreenContainer>
          {isFull ? (
            <EmptyState
              icon="images-outline"
              title="This item has no free slot"
              message="Delete one of its photos or models first."
            />
          ) : (
            <GenerationCost />
          )}
        </ScreenContainer>
      );
    }
    return (
      <SetupStep
        dishWidth={dishWidth}
        previousError={replacedMedia?.error}
        onSubmit={(width) => {
          setDishWidth(width);
          setIsSetupOpen(false);
        }}
      />
    );
  }

  function renderPhotoSteps(): ReactElement {
    return nextAngle ? (
      <ShotStep key={nextAngle} angle={nextAngle} onConfirm={confirmShot} />
    ) : (
      <ReviewStep
        productId={productId}
        isReplacement={replacedMedia !== undefined}
        shots={shots}
        dishWidth={dishWidth}
        submission={submission}
        onRetake={retakeShots}
        onEditWidth={() => setIsSetupOpen(true)}
        onSubmit={submitShots}
      />
    );
  }

  if (!product) return <DeletedRecordScreen noun="item" />;
  const title =
    nextAngle && !isSetupOpen
      ? formatStepTitle(nextAngle)
      : `${getLocalizedText(product.names, venue.defaultLang)} in 3D`;
  return (
    <>
      <ScreenHeader title={title} />
      {isSetupOpen ? renderSetup() : renderPhotoSteps()}
    </>
  );
}
