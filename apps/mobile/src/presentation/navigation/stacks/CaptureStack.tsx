import { createStackNavigator } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { GuidedCaptureScreen } from "@/presentation/screens/capture/GuidedCaptureScreen";
import { ModelViewerScreen } from "@/presentation/screens/capture/ModelViewerScreen";
import type { CaptureStackParams } from "../routes";
import { getStackOptions } from "../screen.options";

const Stack = createStackNavigator<CaptureStackParams>();

export function CaptureStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={getStackOptions}>
      <Stack.Screen name="GuidedCapture" component={GuidedCaptureScreen} />
      {/* A horizontal drag rotates the model, so it must not go back. */}
      <Stack.Screen
        name="ModelViewer"
        component={ModelViewerScreen}
        options={{ gestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
