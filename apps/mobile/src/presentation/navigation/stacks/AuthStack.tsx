import { createStackNavigator } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { SignInScreen } from "@/presentation/screens/auth/SignInScreen";
import { VerificationRequestScreen } from "@/presentation/screens/auth/VerificationRequestScreen";
import type { AuthStackParams } from "../routes";
import { getStackOptions } from "../screen.options";

const Stack = createStackNavigator<AuthStackParams>();

export function AuthStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={getStackOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: "" }} />
      <Stack.Screen
        name="VerificationRequest"
        component={VerificationRequestScreen}
        options={{ title: "" }}
      />
    </Stack.Navigator>
  );
}
