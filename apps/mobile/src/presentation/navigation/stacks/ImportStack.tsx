import { createStackNavigator } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { ImportReviewScreen } from "@/presentation/screens/import/ImportReviewScreen";
import { ImportScreen } from "@/presentation/screens/import/ImportScreen";
import type { ImportStackParams } from "../routes";
import { getStackOptions } from "../screen.options";

const Stack = createStackNavigator<ImportStackParams>();

export function ImportStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={getStackOptions}>
      <Stack.Screen name="Import" component={ImportScreen} options={{ title: "Import a menu" }} />
      <Stack.Screen
        name="ImportReview"
        component={ImportReviewScreen}
        options={{ title: "Review" }}
      />
    </Stack.Navigator>
  );
}
