import { createStackNavigator } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { AllCodesScreen } from "@/presentation/screens/tables/AllCodesScreen";
import { TableCodeScreen } from "@/presentation/screens/tables/TableCodeScreen";
import { TableFormScreen } from "@/presentation/screens/tables/TableFormScreen";
import { VenueCodeScreen } from "@/presentation/screens/tables/VenueCodeScreen";
import type { TableStackParams } from "../routes";
import { getStackOptions } from "../screen.options";

const Stack = createStackNavigator<TableStackParams>();

export function TableStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={getStackOptions}>
      <Stack.Screen name="TableCode" component={TableCodeScreen} />
      <Stack.Screen name="TableForm" component={TableFormScreen} />
      <Stack.Screen name="AllCodes" component={AllCodesScreen} />
      <Stack.Screen name="VenueCode" component={VenueCodeScreen} />
    </Stack.Navigator>
  );
}
