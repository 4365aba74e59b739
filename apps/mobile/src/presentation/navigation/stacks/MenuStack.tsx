import { createStackNavigator } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { UndeclaredAllergensScreen } from "@/presentation/screens/allergens/UndeclaredAllergensScreen";
import { CategoryFormScreen } from "@/presentation/screens/menu-editor/CategoryFormScreen";
import { MenuEditorScreen } from "@/presentation/screens/menu-editor/MenuEditorScreen";
import { MenuFormScreen } from "@/presentation/screens/menus/MenuFormScreen";
import { MenuOrderScreen } from "@/presentation/screens/menus/MenuOrderScreen";
import { ProductFormScreen } from "@/presentation/screens/product/ProductFormScreen";
import type { MenuStackParams } from "../routes";
import { getStackOptions } from "../screen.options";

const Stack = createStackNavigator<MenuStackParams>();

export function MenuStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={getStackOptions}>
      <Stack.Screen name="MenuEditor" component={MenuEditorScreen} />
      <Stack.Screen name="MenuForm" component={MenuFormScreen} />
      <Stack.Screen name="MenuOrder" component={MenuOrderScreen} />
      <Stack.Screen name="CategoryForm" component={CategoryFormScreen} />
      <Stack.Screen name="ProductForm" component={ProductFormScreen} />
      <Stack.Screen name="UndeclaredAllergens" component={UndeclaredAllergensScreen} />
    </Stack.Navigator>
  );
}
