import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { getErrorMessage } from "@/presentation/text/error.text";
import type { PressHandler } from "../buttons/Touchable";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  title: string;
  error: unknown;
  /** Replaces the standard message for `error`. */
  message?: string;
  onRetry: PressHandler;
}

export function ErrorState({
  title,
  error,
  message = getErrorMessage(error),
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={title}
        message={message}
        action={{ label: "Try again", onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
