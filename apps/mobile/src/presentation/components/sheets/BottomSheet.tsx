import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACING } from "@/config/theme";
import { useColors } from "@/presentation/hooks/useColors";
import { IconButton } from "../buttons/IconButton";
import { confirmDiscard } from "../feedback/confirmAction";
import { Text } from "../text/Text";
import { SheetChangesContext } from "./SheetDiscardGuard";

const SLIDE_DISTANCE = 64;
const SLIDE_DURATION_MS = 220;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  title: string;
  /** "scroll" fits, pads and scrolls `children`; "fill" takes the full height, for a FlashList. */
  layout?: "scroll" | "fill";
  /** Pinned under the content. */
  footer?: ReactNode;
  /** iOS only: called once the closing animation has ended. */
  onDismiss?: () => void;
  children: ReactNode;
}

function SheetPanel({
  title,
  onClose,
  layout = "scroll",
  footer,
  children,
}: Omit<BottomSheetProps, "isOpen">): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const config = { toValue: 0, duration: SLIDE_DURATION_MS, useNativeDriver: true };
    Animated.timing(translateY, config).start();
  }, [translateY]);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        layout === "fill" && styles.fullHeight,
        {
          backgroundColor: colors.background,
          marginTop: insets.top + SPACING.xl,
          paddingBottom: Math.max(insets.bottom, SPACING.md),
          transform: [{ translateY }],
        },
      ]}
    >
      <View style={styles.header}>
        <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" size={24} onPress={onClose} />
      </View>
      {layout === "scroll" ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

/** `children` are mounted only while the sheet is open, so their state starts fresh each time. */
export function BottomSheet({
  isOpen,
  onClose,
  onDismiss,
  ...panelProps
}: BottomSheetProps): ReactElement {
  const colors = useColors();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useEffect(() => {
    if (isOpen && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isOpen]);

  function requestClose(): void {
    if (hasUnsavedChanges) void confirmDiscard().then((isConfirmed) => isConfirmed && onClose());
    else onClose();
  }

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={requestClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { backgroundColor: colors.backdrop }]}
      >
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={requestClose} />
        <SheetChangesContext value={setHasUnsavedChanges}>
          <SheetPanel {...panelProps} onClose={requestClose} />
        </SheetChangesContext>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: "flex-end" },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingStart: SPACING.screen,
    paddingEnd: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
});
