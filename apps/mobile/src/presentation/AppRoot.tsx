import { NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactElement } from "react";
import { Appearance, StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";
import { selectAccent, selectThemeMode } from "@/application/preferences";
import { useServices } from "@/application/services/useServices";
import type { Application } from "@/application/start-application";
import { useAppSelector } from "@/application/store/hooks";
import { createTheme } from "@/config/theme";
import { ToastProvider } from "./components/feedback/ToastProvider";
import { ErrorBoundary } from "./ErrorBoundary";
import { RootNavigator } from "./navigation/RootNavigator";
import { RestoreGate } from "./RestoreGate";
import { ReservationWatcher } from "./screens/reservations/ReservationWatcher";

interface AppRootProps {
  application: Application;
}

export function AppRoot({ application }: AppRootProps): ReactElement {
  const { crashReporter } = useServices();
  const themeMode = useAppSelector(selectThemeMode);
  const accent = useAppSelector(selectAccent);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = themeMode === "system" ? systemScheme : themeMode;
  const theme = useMemo(() => createTheme(colorScheme, accent), [colorScheme, accent]);

  // The keyboard, alerts and pickers are native, and do not read the theme.
  useEffect(() => {
    Appearance.setColorScheme(themeMode === "system" ? "unspecified" : themeMode);
  }, [themeMode]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <NavigationContainer theme={theme}>
          <StatusBar style={theme.dark ? "light" : "dark"} />
          <RestoreGate application={application}>
            <ErrorBoundary crashReporter={crashReporter}>
              <ToastProvider>
                <RootNavigator />
                <ReservationWatcher />
              </ToastProvider>
            </ErrorBoundary>
          </RestoreGate>
        </NavigationContainer>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
