import { usePaywall } from "@/presentation/hooks";
import { useAppNavigation } from "@/presentation/navigation/useAppNavigation";

/** Returns a function that opens guided capture, or the paywall on the free plan. */
export function useOpenCapture(): (productId: string, replacedMediaId?: string) => void {
  const navigation = useAppNavigation();
  const { runWithFeature } = usePaywall();
  return (productId, replacedMediaId) =>
    runWithFeature("generation", () =>
      navigation.navigate("CaptureStack", {
        screen: "GuidedCapture",
        params: { productId, replacedMediaId },
      }),
    );
}
