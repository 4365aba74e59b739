import { createContext, use, useCallback, useEffect, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { Touchable, type PressHandler } from "../buttons/Touchable";
import { Text } from "../text/Text";

const TOAST_DURATION_MS = 5000;
/** Keeps a toast above a screen's pinned button. */
const FOOTER_CLEARANCE = CONTROL_HEIGHT + 36;

export interface LabeledAction {
  label: string;
  onPress: PressHandler;
}

interface Toast {
  message: string;
  action?: LabeledAction;
}

type ShowToast = (message: string, action?: LabeledAction) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error("useToast was called outside ToastProvider");
  return showToast;
}

/** Displays one toast at a time. An open sheet covers it, so a sheet reports with `Notice`. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, action) => {
    setToast({ message, action });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && (
          <View
            style={[
              styles.toast,
              { backgroundColor: colors.text, marginBottom: insets.bottom + FOOTER_CLEARANCE },
            ]}
          >
            <Text color="background" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable onPress={runAction} style={styles.action}>
                <Text variant="bodyStrong" color="background">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end", pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: SPACING.screen,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
});
