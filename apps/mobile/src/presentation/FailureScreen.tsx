import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ErrorState } from "./components";

/** An `ErrorState` that replaces the navigator, so no header keeps it below the status bar. */
export function FailureScreen(props: ComponentProps<typeof ErrorState>): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <ErrorState {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
